import type { Unsubscribe } from '@/types/system';

/** Returns a function that cancels the call. */
export type ScheduleDebounced = (callback: () => void) => Unsubscribe;

/** Calls all scheduled callbacks together, once none has been scheduled for `delayMs`. */
export function createSharedDebounce(delayMs: number): ScheduleDebounced {
  const pendingCallbacks = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushCallbacks(): void {
    const callbacks = [...pendingCallbacks];
    pendingCallbacks.clear();
    for (const callback of callbacks) callback();
  }

  return (callback) => {
    pendingCallbacks.add(callback);
    clearTimeout(timer);
    timer = setTimeout(flushCallbacks, delayMs);
    return () => void pendingCallbacks.delete(callback);
  };
}
