import type Sqlite from 'better-sqlite3';

const MIN_COMMIT_INTERVAL_MS = 5;

export interface GroupCommitter {
  /**
   * Runs the synchronous `write` atomically, and resolves once it is on disk. Writes that arrive
   * together share one transaction and one fsync; one that throws is rolled back alone.
   */
  commit<Result>(write: () => Result): Promise<Result>;
  flush(): void;
}

interface QueuedWrite {
  write(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export function createGroupCommitter(connection: Sqlite.Database): GroupCommitter {
  let queue: QueuedWrite[] = [];
  let lastCommitTime = 0;

  // better-sqlite3 turns a nested transaction into a savepoint.
  const runInSavepoint = connection.transaction((write: () => unknown) => write());

  const runInTransaction = connection.transaction((writes: QueuedWrite[]) =>
    writes.map(({ write, resolve, reject }) => {
      try {
        const result = runInSavepoint(write);
        return () => resolve(result);
      } catch (error) {
        // A full disk or an I/O error rolls back the outer transaction, and the earlier writes with it.
        if (!connection.inTransaction) throw error;
        return () => reject(error);
      }
    }),
  );

  function flush(): void {
    const writes = queue;
    queue = [];
    if (writes.length === 0) return;
    try {
      for (const settle of runInTransaction.immediate(writes)) settle();
    } catch (error) {
      for (const { reject } of writes) reject(error);
    }
    lastCommitTime = performance.now();
  }

  function scheduleFlush(): void {
    const delayMs = lastCommitTime + MIN_COMMIT_INTERVAL_MS - performance.now();
    if (delayMs > 0) setTimeout(flush, delayMs);
    else setImmediate(flush);
  }

  return {
    commit: (write) =>
      new Promise((resolve, reject) => {
        if (queue.length === 0) scheduleFlush();
        queue.push({ write, resolve, reject });
      }),
    flush,
  };
}
