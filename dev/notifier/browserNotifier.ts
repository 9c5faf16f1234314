import type { StoreApi } from 'zustand/vanilla';

import {
  createSimulatedNotifier,
  INITIAL_NOTIFIER_STATE,
  type NotifierState,
  type SimulatedNotifier,
} from './simulatedNotifier';
import type { BrowserPermissions } from '../platform/browserPermissions';
import { createPersistedStore } from '../platform/browserStorage';
import type { SimulatedClock } from '../platform/simulatedClock';

export interface BrowserNotifier extends SimulatedNotifier {
  store: StoreApi<NotifierState>;
}

export function createBrowserNotifier(
  clock: SimulatedClock,
  permissions: BrowserPermissions,
): BrowserNotifier {
  const store = createPersistedStore('app', 'notifier', INITIAL_NOTIFIER_STATE);
  const isPermitted = (): boolean => permissions.store.getState().notifications === 'granted';
  return { ...createSimulatedNotifier(store, clock, isPermitted), store };
}
