import type { Clock, Unsubscribe } from '@/types/system';

export function startInterval(clock: Clock, callback: () => void, intervalMs: number): Unsubscribe {
  function handleTimer(): void {
    cancelTimer = clock.startTimer(handleTimer, intervalMs);
    callback();
  }
  let cancelTimer = clock.startTimer(handleTimer, intervalMs);
  return () => cancelTimer();
}
