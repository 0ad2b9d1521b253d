import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadPreferences, preferencesStore, savePreferences } from './preferences';

beforeEach(async () => {
  await AsyncStorage.clear();
  preferencesStore.setState(preferencesStore.getInitialState());
});

test('saved preferences are restored at the next start', async () => {
  await savePreferences(AsyncStorage, { theme: 'dark', language: 'en' });
  preferencesStore.setState(preferencesStore.getInitialState());
  await loadPreferences(AsyncStorage);
  expect(preferencesStore.getState()).toEqual({ theme: 'dark', language: 'en' });
});

test.each(['{', 'null', '{"theme":"pink","language":"xx"}'])(
  'the stored value %s yields the defaults',
  async (storedValue) => {
    await AsyncStorage.setItem('preferences', storedValue);
    await loadPreferences(AsyncStorage);
    expect(preferencesStore.getState()).toEqual({ theme: 'system', language: null });
  },
);

test('a failed write reverts the change', async () => {
  const fullStorage = { ...AsyncStorage, setItem: () => Promise.reject(new Error('disk is full')) };
  await expect(savePreferences(fullStorage, { theme: 'dark' })).rejects.toThrow('disk is full');
  expect(preferencesStore.getState().theme).toBe('system');
});
