import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
