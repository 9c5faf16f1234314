import type { KeyValueStore } from '@/types/system';

import { getStorageKey } from './browserStorage';
import type { SimulatedDisk } from './simulatedDisk';

export function createBrowserKeyValueStore(storeName: string, disk: SimulatedDisk): KeyValueStore {
  const qualifyKey = (key: string): string => getStorageKey('app', `${storeName}.${key}`);
  return {
    getValue: async (key) => localStorage.getItem(qualifyKey(key)),
    async setValue(key, value) {
      disk.assertHasSpace();
      localStorage.setItem(qualifyKey(key), value);
    },
    deleteValue: async (key) => localStorage.removeItem(qualifyKey(key)),
  };
}
