import { planImport } from '../imports/planImport';
import { listPeopleWithEntries, renderMonthlyTimesheet } from '../monthlyTimesheets/tasks';

/**
 * The functions that `runTask` can run. Each takes a `TaskContext` and one input. Input and result
 * are copied by structured cloning, so a Buffer arrives as a Uint8Array.
 */
export const TASKS = { listPeopleWithEntries, renderMonthlyTimesheet, planImport };

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[1];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
