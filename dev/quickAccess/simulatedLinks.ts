import type { Links } from '@/types/quickAccess';

import type { SimulatedLifecycle } from '../platform/simulatedLifecycle';

export interface SimulatedLinks extends Links {
  /** Opens the app and delivers `url` once its screens are listening. */
  openUrl(url: string): void;
}

export function createSimulatedLinks(lifecycle: SimulatedLifecycle): SimulatedLinks {
  const listeners = new Set<(url: string) => void>();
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
      deliverPendingUrl();
    },
  };
}
