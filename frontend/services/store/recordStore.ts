import pLimit from 'p-limit';
import type { KeyValueStorage } from '../platform/types';
import type { FieldStore } from './fieldState';
import { migrateStorage } from './formatVersion';
import {
  createEmptyRecords,
  type CollectionName,
  type Collections,
  type DeviceRecords,
  type RecordsById,
  type UserCollections,
  type UserRecords,
} from './records';

const DEVICE_SCOPE = 'device';
const USER_SCOPE = 'user';

/** New values by record id. Null deletes the record. */
export type RecordChanges<Name extends CollectionName> = Record<string, Collections[Name] | null>;

type CollectionWriter = <Name extends CollectionName>(
  userId: string,
  collection: Name,
  getChanges: (current: RecordsById<Name>) => RecordChanges<Name>,
) => Promise<void>;

/** Keeps one record per storage key, because only a single write is atomic on every platform. */
export interface RecordStore {
  load(): Promise<void>;
  getRecords(userId: string): UserRecords;
  /** Changes become visible once they are stored. Rejects when the storage refuses any of them. */
  write: CollectionWriter;
  /**
   * Like `write`, but a change that the storage refuses is kept in memory. For what the server has
   * acknowledged: after a restart it is only sent again, and a full phone can still empty its queue.
   */
  writeBestEffort: CollectionWriter;
  /** Best effort as well: device records can be obtained again. */
  writeDeviceRecord<Name extends keyof DeviceRecords>(
    name: Name,
    value: DeviceRecords[Name],
  ): Promise<void>;
  /** Resolves once every write that was requested before this call has settled. */
  waitForWrites(): Promise<void>;
  deleteUserRecords(): Promise<void>;
}

export function createRecordStore(storage: KeyValueStorage, store: FieldStore): RecordStore {
  // One write at a time, so that `getChanges` always sees the result of the previous one.
  const runExclusively = pLimit(1);

  const getRecords = (userId: string): UserRecords =>
    store.getState().users[userId] ?? createEmptyRecords(userId);

  async function loadRecords(): Promise<void> {
    await migrateStorage(storage);
    const [deviceEntries, userEntries] = await Promise.all([
      storage.getEntries(`${DEVICE_SCOPE}/`),
      storage.getEntries(`${USER_SCOPE}/`),
    ]);
    const device: DeviceRecords = {};
    const users: Record<string, UserRecords> = {};
    for (const [key, json] of [...deviceEntries, ...userEntries]) {
      const [scope, name = '', collection, id = ''] = key.split('/');
      try {
        const value = JSON.parse(json ?? '');
        if (scope === DEVICE_SCOPE) device[name as keyof DeviceRecords] = value;
        else (users[name] ??= createEmptyRecords(name))[collection as CollectionName][id] = value;
      } catch {
        // One corrupt record must not keep the others from being delivered.
        console.warn(`Skipped the unreadable record with key "${key}"`);
      }
    }
    store.setState({ device, users });
  }

  function applyInMemory(
    userId: string,
    collection: CollectionName,
    changes: [string, unknown][],
  ): void {
    const records = getRecords(userId);
    const recordsById: Record<string, unknown> = { ...records[collection] };
    for (const [id, value] of changes) {
      if (value === null) Reflect.deleteProperty(recordsById, id);
      else recordsById[id] = value;
    }
    store.setState(({ users }) => ({
      users: { ...users, [userId]: { ...records, [collection]: recordsById } },
    }));
  }

  /** Returns one outcome per change, in order. */
  function applyInStorage(
    keyPrefix: string,
    changes: [string, unknown][],
  ): Promise<PromiseSettledResult<void>[]> {
    const deletedKeys = changes.filter(([, value]) => value === null).map(([id]) => keyPrefix + id);
    const deletion = deletedKeys.length > 0 ? storage.removeItems(deletedKeys) : Promise.resolve();
    return Promise.allSettled(
      changes.map(([id, value]) =>
        value === null ? deletion : storage.setItem(keyPrefix + id, JSON.stringify(value)),
      ),
    );
  }

  function createWriter({ isBestEffort }: { isBestEffort: boolean }): CollectionWriter {
    return (userId, collection, getChanges) =>
      runExclusively(async () => {
        const collections: UserCollections = getRecords(userId);
        const changes = Object.entries(getChanges(collections[collection]));
        if (changes.length === 0) return;

        const outcomes = await applyInStorage(`${USER_SCOPE}/${userId}/${collection}/`, changes);
        const failure = outcomes.find((outcome) => outcome.status === 'rejected');
        applyInMemory(
          userId,
          collection,
          changes.filter(
            (_change, index) => isBestEffort || outcomes[index]?.status === 'fulfilled',
          ),
        );
        if (failure && !isBestEffort) throw failure.reason;
      });
  }

  return {
    load: loadRecords,
    getRecords,
    write: createWriter({ isBestEffort: false }),
    writeBestEffort: createWriter({ isBestEffort: true }),
    async writeDeviceRecord(name, value) {
      store.setState(({ device }) => ({ device: { ...device, [name]: value } }));
      await applyInStorage(`${DEVICE_SCOPE}/`, [[name, value]]);
    },
    waitForWrites: () => runExclusively(() => undefined),
    deleteUserRecords: () =>
      runExclusively(async () => {
        const entries = await storage.getEntries(`${USER_SCOPE}/`);
        await storage.removeItems(entries.map(([key]) => key));
        store.setState({ users: {} });
      }),
  };
}

/** The changes that delete the records with `ids`. */
export function toDeletions(ids: readonly string[]): Record<string, null> {
  return Object.fromEntries(ids.map((id) => [id, null]));
}
