import { createStore, delMany, get, promisifyRequest } from 'idb-keyval';
import { assertTabLockNotLost } from './tabLock.web';
import type { KeyValueStorage } from '../types';

// IndexedDB, because localStorage holds only about 5 MB.
const store = createStore('crewstamp', 'records');

export const keyValueStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  // Two requests for any number of records are much faster than one request per key.
  getEntries: (keyPrefix) =>
    store('readonly', async (objectStore) => {
      const range = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
      const [keys, values] = await Promise.all([
        promisifyRequest(objectStore.getAllKeys(range)),
        promisifyRequest<string[]>(objectStore.getAll(range)),
      ]);
      return values.map((value, index) => [keys[index] as string, value] as const);
    }),
  async setItem(key, value) {
    assertTabLockNotLost();
    await store('readwrite', (objectStore) => {
      objectStore.put(value, key);
      // An automatic commit starts only after the page has handled the result of `put`.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    });
  },
  async removeItems(keys) {
    assertTabLockNotLost();
    await delMany([...keys], store);
  },
};
