import type { KeyValueStorage } from '../platform/types';

const FORMAT_VERSION_KEY = 'formatVersion';

/** `MIGRATIONS[index]` upgrades version `index + 1`. Each must be safe to repeat after a crash. */
const MIGRATIONS: ((storage: KeyValueStorage) => Promise<void>)[] = [];
export const STORE_FORMAT_VERSION = MIGRATIONS.length + 1;

/** Brings `storage` to the current format. A store without a version key has version 1. */
export async function migrateStorage(storage: KeyValueStorage): Promise<void> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  let version = Number(storedVersion ?? 1);
  if (version > STORE_FORMAT_VERSION) {
    throw new Error(
      `The store has format version ${version}; this release reads up to ${STORE_FORMAT_VERSION}`,
    );
  }
  for (const migrate of MIGRATIONS.slice(version - 1)) {
    await migrate(storage);
    version += 1;
    await storage.setItem(FORMAT_VERSION_KEY, String(version));
  }
}
