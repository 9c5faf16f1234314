import { SECOND_MS } from '@/constants/time';
import type { Clock } from '@/types/system';
import { combineSubscriptions } from '@/utils/emitter';
import { startInterval } from '@/utils/timers';
import { useEffect, useState } from 'react';

export function useClockTime(clock: Clock): Date {
  const [time, setTime] = useState(clock.getNow);
  useEffect(() => {
    const updateTime = (): void => setTime(clock.getNow());
    return combineSubscriptions([
      startInterval(clock, updateTime, SECOND_MS),
      clock.addChangeListener(updateTime),
    ]);
  }, [clock]);
  return time;
}
