import type { KeyValueStorage } from '../platform/types';

/** Resolves to null when `key` is absent. */
export async function readItem(storage: KeyValueStorage, key: string): Promise<string | null> {
  const [entry] = await storage.multiGet([key]);
  return entry?.[1] ?? null;
}
