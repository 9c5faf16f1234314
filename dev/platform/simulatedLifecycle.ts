import type { AppLifecycle } from '@/types/system';
import { createEmitter } from '@/utils/emitter';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SimulatedLifecycle extends AppLifecycle {
  /** While `isAppOpen` is false the screens are unmounted and only headless work runs. */
  store: StoreApi<{ isAppOpen: boolean }>;
  openApp(): void;
  closeApp(): void;
  /** Emits the event that Android sends on return from a system screen. */
  notifyResumed(): void;
}

export function createSimulatedLifecycle(): SimulatedLifecycle {
  const store = createStore(() => ({ isAppOpen: true }));
  const emitter = createEmitter<boolean>();
  const isForeground = (): boolean => store.getState().isAppOpen && !document.hidden;
  const emitState = (): void => emitter.emitEvent(isForeground());

  document.addEventListener('visibilitychange', emitState);
  store.subscribe((current, previous) => {
    if (current.isAppOpen !== previous.isAppOpen) emitState();
  });

  return {
    store,
    isForeground,
    addChangeListener: emitter.addListener,
    openApp: () => store.setState({ isAppOpen: true }),
    closeApp: () => store.setState({ isAppOpen: false }),
    notifyResumed() {
      if (isForeground()) emitState();
    },
  };
}
