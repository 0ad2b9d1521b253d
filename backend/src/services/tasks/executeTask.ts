import type { ErrorDetails } from '@crewstamp/core';
import { openSnapshot, type DatabaseSource } from '../../data/database';
import { ApiError } from '../errors';
import type { TaskContext } from './taskContext';
import { TASKS, type TaskInput, type TaskName, type TaskResult } from './taskTable';

export interface TaskRequest<Name extends TaskName> {
  name: Name;
  input: TaskInput<Name>;
  databaseSource: DatabaseSource;
  /** The completed count and the total count, in memory that the main thread shares. */
  progressCounters: Uint32Array;
}

export type TaskReply<Name extends TaskName> =
  { result: TaskResult<Name> } | { error: ErrorDetails };

/** The mapped type lets the compiler relate a task's name to its input and result. */
const TASKS_BY_NAME: {
  [Name in TaskName]: (
    context: TaskContext,
    input: TaskInput<Name>,
  ) => TaskResult<Name> | Promise<TaskResult<Name>>;
} = TASKS;

/** Runs on a worker thread. */
export default async function executeTask<Name extends TaskName>({
  name,
  input,
  databaseSource,
  progressCounters,
}: TaskRequest<Name>): Promise<TaskReply<Name>> {
  const context: TaskContext = {
    database: openSnapshot(databaseSource),
    reportProgress: (completedCount, totalCount) =>
      progressCounters.set([completedCount, totalCount]),
  };
  try {
    return { result: await TASKS_BY_NAME[name](context, input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // Structured cloning drops the class and the properties of an error.
    return { error: { code: error.code, message: error.message, fields: error.fields } };
  } finally {
    context.database.close();
  }
}
