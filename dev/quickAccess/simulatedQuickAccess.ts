import { MINUTE_MS } from '@/constants/time';
import type { QuickAccess, QuickAccessState } from '@/types/quickAccess';
import type { Clock } from '@/types/system';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../platform/browserStorage';

const SHADE_STATUS_DURATION_MS = 10 * MINUTE_MS;

interface SimulatedState extends QuickAccessState {
  isShadeEnabled: boolean;
  shadeStatus: string | null;
  shadeStatusExpiresAtMs: number;
}

export interface SimulatedQuickAccess extends QuickAccess {
  store: StoreApi<SimulatedState>;
}

export function createSimulatedQuickAccess(clock: Clock): SimulatedQuickAccess {
  const store = createPersistedStore<SimulatedState>('app', 'quickAccess', {
    isShadeEnabled: false,
    shadeStatus: null,
    shadeStatusExpiresAtMs: 0,
    canRequestTile: true,
    isTileAdded: false,
    canPinWidget: true,
    hasSmallWidget: false,
    hasWideWidget: false,
  });

  return {
    store,
    getState: async () => store.getState(),
    setShadeEnabled: async (isShadeEnabled) => store.setState({ isShadeEnabled }),
    async setShadeStatus(shadeStatus) {
      const shadeStatusExpiresAtMs = clock.getNow().getTime() + SHADE_STATUS_DURATION_MS;
      store.setState({ shadeStatus, shadeStatusExpiresAtMs });
    },
    async requestAddTile() {
      store.setState({ isTileAdded: true });
      return true;
    },
    async requestPinWidget(kind) {
      store.setState(kind === 'small' ? { hasSmallWidget: true } : { hasWideWidget: true });
      return true;
    },
  };
}
