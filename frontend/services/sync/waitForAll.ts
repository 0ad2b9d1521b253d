/** Like `Promise.all`, but rejects only after every task has settled, so that none outlives its run. */
export async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  for (const task of tasks) await task;
}
