import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async getEntries(keyPrefix) {
    const keys = await AsyncStorage.getAllKeys();
    return AsyncStorage.multiGet(keys.filter((key) => key.startsWith(keyPrefix)));
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
