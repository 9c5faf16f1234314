import type { Unsubscribe } from '@/types/system';

/** About one and a half screens per second, at which a row cannot be read or tapped. */
const FAST_SPEED_PX_PER_MS = 1;
/** Longer than the interval between the scroll events of a busy JavaScript thread. */
export const SETTLE_DELAY_MS = 150;

export interface FastScrollTracker {
  recordOffset(offset: number): void;
  /** Calls `callback` now, or once the current fast scroll ends. The result cancels the call. */
  runWhenSettled(callback: () => void): Unsubscribe;
}

export function createFastScrollTracker(): FastScrollTracker {
  const pendingCallbacks = new Set<() => void>();
  let settleTimer: ReturnType<typeof setTimeout> | undefined;
  let previous = { offset: 0, timeMs: -Infinity };

  function flushCallbacks(): void {
    settleTimer = undefined;
    const callbacks = [...pendingCallbacks];
    pendingCallbacks.clear();
    for (const callback of callbacks) callback();
  }

  return {
    recordOffset(offset) {
      const timeMs = performance.now();
      const speed = Math.abs(offset - previous.offset) / (timeMs - previous.timeMs);
      previous = { offset, timeMs };
      if (speed > FAST_SPEED_PX_PER_MS) {
        clearTimeout(settleTimer);
        settleTimer = setTimeout(flushCallbacks, SETTLE_DELAY_MS);
      }
    },
    runWhenSettled(callback) {
      pendingCallbacks.add(callback);
      if (settleTimer === undefined) flushCallbacks();
      return () => void pendingCallbacks.delete(callback);
    },
  };
}
