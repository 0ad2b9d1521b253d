import { createStore, delMany, keys, promisifyRequest } from 'idb-keyval';
import { assertTabLockNotLost } from './tabLock.web';
import type { KeyValueStorage } from '../types';

// IndexedDB, because localStorage holds only about 5 MB.
const store = createStore('crewstamp', 'records');

/** Takes two requests for any number of records, which is much faster than one request per key. */
function readRange(range: IDBKeyRange): Promise<Map<IDBValidKey, string | undefined>> {
  return store('readonly', async (objectStore) => {
    const [storedKeys, values] = await Promise.all([
      promisifyRequest(objectStore.getAllKeys(range)),
      promisifyRequest<string[]>(objectStore.getAll(range)),
    ]);
    return new Map(storedKeys.map((key, index) => [key, values[index]]));
  });
}

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async multiGet(requestedKeys) {
    if (requestedKeys.length === 0) return [];
    const sortedKeys = [...requestedKeys].sort();
    const valuesByKey = await readRange(IDBKeyRange.bound(sortedKeys[0], sortedKeys.at(-1)));
    return requestedKeys.map((key) => [key, valuesByKey.get(key) ?? null]);
  },
  async setItem(key, value) {
    assertTabLockNotLost();
    await store('readwrite', (objectStore) => {
      objectStore.put(value, key);
      // An automatic commit starts only after the page has handled the result of `put`.
      objectStore.transaction.commit();
      return promisifyRequest(objectStore.transaction);
    });
  },
  async multiRemove(removedKeys) {
    assertTabLockNotLost();
    await delMany([...removedKeys], store);
  },
};
