import type { Links } from '@/types/quickAccess';
import type { Unsubscribe } from '@/types/system';
import { createEmitter } from '@/utils/emitter';

import type { SimulatedLifecycle } from '../platform/simulatedLifecycle';

export interface SimulatedLinks extends Links {
  /** Opens the app and delivers `url` once its screens are listening. */
  openUrl(url: string): void;
  /** Fires on `openUrl` without consuming the URL. */
  addOpenListener(listener: () => void): Unsubscribe;
}

export function createSimulatedLinks(lifecycle: SimulatedLifecycle): SimulatedLinks {
  const listeners = new Set<(url: string) => void>();
  const openEmitter = createEmitter();
  let pendingUrl: string | null = null;

  function deliverPendingUrl(): void {
    if (pendingUrl === null || listeners.size === 0) return;
    for (const listener of listeners) listener(pendingUrl);
    pendingUrl = null;
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      deliverPendingUrl();
      return () => void listeners.delete(listener);
    },
    openUrl(url) {
      pendingUrl = url;
      lifecycle.openApp();
      openEmitter.emitEvent();
      deliverPendingUrl();
    },
    addOpenListener: openEmitter.addListener,
  };
}
