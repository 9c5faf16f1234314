import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './browserStorage';

export interface SimulatedDisk {
  store: StoreApi<{ isFull: boolean }>;
  /** Throws as a write to a full disk does. */
  assertHasSpace(): void;
}

export function createSimulatedDisk(): SimulatedDisk {
  const store = createPersistedStore('phone', 'disk', { isFull: false });
  return {
    store,
    assertHasSpace() {
      if (store.getState().isFull) throw new Error('ENOSPC: no space left on device');
    },
  };
}
