import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '@/types/system';

export function createDeviceSettingsStore(): KeyValueStore {
  return {
    getValue: (key) => AsyncStorage.getItem(key),
    setValue: (key, value) => AsyncStorage.setItem(key, value),
    deleteValue: (key) => AsyncStorage.removeItem(key),
  };
}

/** A `key` may contain only letters, digits, `.`, `-` and `_`. */
export function createDeviceSecretStore(): KeyValueStore {
  return {
    getValue: (key) => SecureStore.getItemAsync(key),
    setValue: (key, value) => SecureStore.setItemAsync(key, value),
    deleteValue: (key) => SecureStore.deleteItemAsync(key),
  };
}
