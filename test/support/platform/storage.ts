import type { Platform } from '../../../frontend/services/platform/types';

/** What a device keeps across restarts of the app. */
export interface DeviceStorage {
  items: Map<string, string>;
  secrets: Map<string, string>;
  photos: Map<string, Buffer>;
  /** Makes every write fail. Reads and removals still work. */
  isFull: boolean;
  /** Called before each access. An error that it throws fails the access. */
  beforeAccess?: (access: StorageAccess) => void;
}

interface StorageAccess {
  store: 'items' | 'secrets' | 'photos';
  operation: 'read' | 'write' | 'remove';
  /** Absent when all keys are listed. */
  key?: string;
}

export function createDeviceStorage(): DeviceStorage {
  return { items: new Map(), secrets: new Map(), photos: new Map(), isFull: false };
}

/** The memory platform has no files, so an image's URI holds its content. */
export function encodeDataUri(content: Buffer): string {
  return `data:image/jpeg;base64,${content.toString('base64')}`;
}

export function decodeDataUri(uri: string): Buffer {
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

function openStore<Value>(
  storage: DeviceStorage,
  store: StorageAccess['store'],
  values: Map<string, Value>,
) {
  return {
    async getAllKeys() {
      storage.beforeAccess?.({ store, operation: 'read' });
      return [...values.keys()];
    },
    async getItem(key: string) {
      storage.beforeAccess?.({ store, operation: 'read', key });
      return values.get(key) ?? null;
    },
    async setItem(key: string, value: Value) {
      storage.beforeAccess?.({ store, operation: 'write', key });
      if (storage.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      values.set(key, value);
    },
    async removeItem(key: string) {
      storage.beforeAccess?.({ store, operation: 'remove', key });
      values.delete(key);
    },
  };
}

export function createStorageServices(
  storage: DeviceStorage,
): Pick<Platform, 'keyValueStorage' | 'secretStorage' | 'photoStorage'> {
  const items = openStore(storage, 'items', storage.items);
  const photos = openStore(storage, 'photos', storage.photos);

  async function readPhoto(localPath: string): Promise<Buffer> {
    const content = await photos.getItem(localPath);
    if (!content) throw new Error(`No photo is stored at localPath "${localPath}"`);
    return content;
  }

  return {
    keyValueStorage: {
      getItem: items.getItem,
      setItem: items.setItem,
      async getEntries(keyPrefix) {
        const keys = (await items.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
        return Promise.all(keys.map(async (key) => [key, await items.getItem(key)] as const));
      },
      async removeItems(keys) {
        for (const key of keys) await items.removeItem(key);
      },
    },
    secretStorage: openStore(storage, 'secrets', storage.secrets),
    photoStorage: {
      save: (localPath, { uri }) => photos.setItem(localPath, decodeDataUri(uri)),
      readBytes: async (localPath) => new Uint8Array(await readPhoto(localPath)).buffer,
      getDisplayUri: async (localPath) => encodeDataUri(await readPhoto(localPath)),
      remove: photos.removeItem,
    },
  };
}
