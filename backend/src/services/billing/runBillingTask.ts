import { unpackEntryChunks } from '../../data/billing/entryChunks';
import type { ServerContext } from '../context';
import type { TaskOwner } from '../tasks/progress';
import { runTask } from '../tasks/runTask';
import type { TaskInput, TaskName, TaskResult } from '../tasks/taskTable';

/** Like `runTask`, with a snapshot in which every issued statement's entries count as billed. */
export async function runBillingTask<Name extends TaskName>(
  context: ServerContext,
  owner: TaskOwner,
  name: Name,
  input: TaskInput<Name>,
): Promise<TaskResult<Name>> {
  await unpackEntryChunks(context.database);
  return runTask(context, owner, name, input);
}
