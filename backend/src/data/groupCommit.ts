import Sqlite from 'better-sqlite3';

const MIN_COMMIT_INTERVAL_MS = 5;
/** How long a write waits for another process to release the write lock. */
const LOCK_TIMEOUT_MS = 2000;

const PRAGMAS_BY_WRITE_SIZE = {
  // A savepoint's journal is fastest in memory, but its cost there is quadratic in the size of the write.
  small: 'PRAGMA temp_store = MEMORY; PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 1000',
  // Punches wait for each checkpoint. These writes repeat fewer pages, so their frames take longer.
  medium: 'PRAGMA temp_store = FILE; PRAGMA cache_size = -16000; PRAGMA wal_autocheckpoint = 300',
  // The cache holds the pages that the largest import changes, so that each is written once.
  large: 'PRAGMA temp_store = FILE; PRAGMA cache_size = -96000; PRAGMA wal_autocheckpoint = 300',
};
type WriteSize = keyof typeof PRAGMAS_BY_WRITE_SIZE;

export interface GroupCommitter {
  /**
   * Runs the synchronous `write` atomically, and resolves once it is on disk. Writes that arrive
   * together share one transaction and one fsync; one that throws is rolled back alone. Rejects with
   * SQLITE_BUSY when the database stays locked for `LOCK_TIMEOUT_MS`. `size` affects only speed and
   * memory, and defaults to `medium`.
   */
  commit<Result>(write: () => Result, size?: WriteSize): Promise<Result>;
  flush(): void;
}

interface QueuedWrite {
  write(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
  size: WriteSize;
  lockDeadline: number;
}

function getLargestSize(writes: readonly QueuedWrite[]): WriteSize {
  if (writes.some(({ size }) => size === 'large')) return 'large';
  return writes.some(({ size }) => size === 'medium') ? 'medium' : 'small';
}

/** In WAL mode only BEGIN IMMEDIATE raises this, so no write of the transaction has run. */
function isBusyError(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
}

export function createGroupCommitter(connection: Sqlite.Database): GroupCommitter {
  let queue: QueuedWrite[] = [];
  let lastCommitStartTime = 0;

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

  function flushWrites(): void {
    const writes = queue;
    queue = [];
    if (writes.length === 0) return;
    lastCommitStartTime = performance.now();
    try {
      connection.exec(PRAGMAS_BY_WRITE_SIZE[getLargestSize(writes)]);
      for (const settle of runInTransaction.immediate(writes)) settle();
    } catch (error) {
      for (const write of writes) {
        if (isBusyError(error) && performance.now() < write.lockDeadline) queue.push(write);
        else write.reject(error);
      }
    }
    if (queue.length > 0) scheduleFlush();
  }

  function scheduleFlush(): void {
    const delayMs = lastCommitStartTime + MIN_COMMIT_INTERVAL_MS - performance.now();
    if (delayMs > 0) setTimeout(flushWrites, delayMs);
    else setImmediate(flushWrites);
  }

  return {
    commit: (write, size = 'medium') =>
      new Promise((resolve, reject) => {
        if (queue.length === 0) scheduleFlush();
        queue.push({
          write,
          resolve,
          reject,
          size,
          lockDeadline: performance.now() + LOCK_TIMEOUT_MS,
        });
      }),
    flush: flushWrites,
  };
}
