import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

type Falsy = false | null | undefined;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
): Promise<Value> {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${TIMEOUT_MS} ms: ${getValue}`);
}

/** Waits for an e-mail or SMS to `recipient`, and removes it from `messages`. */
export async function takeMessage<Message extends { to: string }>(
  { messages }: { messages: Message[] },
  recipient: string,
): Promise<Message> {
  const message = await waitUntil(() => messages.find(({ to }) => to === recipient));
  messages.splice(messages.indexOf(message), 1);
  return message;
}
