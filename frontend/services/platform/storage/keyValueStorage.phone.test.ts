import { NativeModules } from 'react-native';

const storedItems = { 'user/1': 'first', 'user/2': 'second', preferences: '{}' };
const nativeStorage = {
  getAllKeys: (callback) => callback(null, Object.keys(storedItems)),
  multiGet: jest.fn(),
};
// The library looks its native module up when it is imported.
NativeModules.RNCAsyncStorage = nativeStorage;

async function loadStorage() {
  return (await import('./keyValueStorage')).keyValueStorage;
}

test('getEntries returns only the items under the prefix', async () => {
  nativeStorage.multiGet.mockImplementation((keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, storedItems[key]]),
    ),
  );
  const storage = await loadStorage();

  expect(await storage.getEntries('user/')).toEqual([
    ['user/1', 'first'],
    ['user/2', 'second'],
  ]);
});

test('a failed read rejects instead of reporting an absent key', async () => {
  nativeStorage.multiGet.mockImplementation((_keys, callback) =>
    callback([{ message: 'Database is locked' }]),
  );
  const storage = await loadStorage();

  await expect(storage.getItem('preferences')).rejects.toThrow('Database is locked');
});
