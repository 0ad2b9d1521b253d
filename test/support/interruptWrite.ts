import type { HttpReply } from './httpClient';
import type { FakeServer } from './servers/fakeServer';

/** Stops a request at the trigger event `write`, such as `INSERT ON punches`, as a kill there would. */
export async function interruptWrite(
  { context: { database } }: FakeServer,
  write: string,
  sendRequest: () => Promise<HttpReply>,
): Promise<void> {
  await database.commit(() =>
    database.run(
      `CREATE TRIGGER interruption BEFORE ${write} BEGIN SELECT raise(ABORT, 'interrupted'); END`,
    ),
  );
  const { status } = await sendRequest();
  await database.commit(() => database.run('DROP TRIGGER interruption'));
  if (status !== 500) throw new Error(`The interrupted request has status ${status}; expected 500`);
}
