import type { Network, NetworkState } from '@/types/system';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from './browserStorage';

export interface SimulatedNetwork extends Network {
  store: StoreApi<{ isAirplaneMode: boolean; isWifiEnabled: boolean }>;
}

export function createSimulatedNetwork(): SimulatedNetwork {
  const store = createPersistedStore('phone', 'network', {
    isAirplaneMode: false,
    isWifiEnabled: true,
  });

  function getNetworkState(): NetworkState {
    const { isAirplaneMode, isWifiEnabled } = store.getState();
    return { isOnline: !isAirplaneMode, isWifi: !isAirplaneMode && isWifiEnabled };
  }

  return {
    store,
    getState: async () => getNetworkState(),
    addChangeListener: (listener) => store.subscribe(() => listener(getNetworkState())),
  };
}
