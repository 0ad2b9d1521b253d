import { i18n } from '../../frontend/services/i18n';
import {
  loadPreferences,
  preferencesStore,
  savePreferences,
} from '../../frontend/services/preferences';
import { createDeviceStorage, createStorageServices } from '../support/platform/storage';

function createStorage({ isFull = false } = {}) {
  return createStorageServices({ ...createDeviceStorage(), isFull }).keyValueStorage;
}

function resetStore() {
  preferencesStore.setState(preferencesStore.getInitialState());
}

beforeEach(resetStore);

test('saved preferences are restored at the next start', async () => {
  const storage = createStorage();
  await savePreferences(storage, { theme: 'dark', language: 'en' });
  resetStore();
  await loadPreferences(storage);
  expect(preferencesStore.getState()).toEqual({ theme: 'dark', language: 'en' });
});

test.each(['{', 'null', '{"theme":"pink","language":"xx"}'])(
  'the stored value %s yields the defaults',
  async (storedValue) => {
    const storage = createStorage();
    await storage.setItem('preferences', storedValue);
    await loadPreferences(storage);
    expect(preferencesStore.getState()).toEqual({ theme: 'system', language: null });
  },
);

test('a failed write reverts the change', async () => {
  const storage = createStorage({ isFull: true });
  await expect(savePreferences(storage, { theme: 'dark' })).rejects.toThrow('disk is full');
  expect(preferencesStore.getState().theme).toBe('system');
});

test('a string that the chosen language lacks falls back to English', async () => {
  await savePreferences(createStorage(), { language: 'de' });
  i18n.removeResourceBundle('de', 'clock');
  expect([i18n.language, i18n.t('directions.In', { ns: 'clock' })]).toEqual(['de', 'Clock in']);
});
