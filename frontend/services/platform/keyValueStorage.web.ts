import { createStore, delMany, getMany, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './types';

// IndexedDB, because localStorage holds only about 5 MB.
const store = createStore('crewstamp', 'records');

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    const values = await getMany<string | undefined>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  setItem: (key, value) => set(key, value, store),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
};
