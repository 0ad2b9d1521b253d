interface KeyedLock {
  /** Runs `task` once no other task with the same `key` is running. */
  run<Result>(key: string, task: () => Promise<Result>): Promise<Result>;
  isLocked(key: string): boolean;
}

export function createKeyedLock(): KeyedLock {
  const tasksByKey = new Map<string, Promise<unknown>>();
  return {
    async run(key, task) {
      while (tasksByKey.has(key)) await Promise.allSettled([tasksByKey.get(key)]);
      const result = task().finally(() => tasksByKey.delete(key));
      tasksByKey.set(key, result);
      return result;
    },
    isLocked: (key) => tasksByKey.has(key),
  };
}
