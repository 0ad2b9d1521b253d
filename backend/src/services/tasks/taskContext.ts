import type { Database } from '../../data/database';

/** What a task receives as its first argument. */
export interface TaskContext {
  /** Read-only. Every query sees the state at the time of the task's first query. */
  database: Database;
  /** Cheap enough to call for every item. */
  reportProgress(completedCount: number, totalCount: number): void;
}
