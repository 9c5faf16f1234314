import { getCalendars } from 'expo-localization';

import { OhAlso } from '@/modules/ohalso';
import type { Clock } from '@/types/system';

export function createDeviceClock(): Clock {
  // Constant, because Hermes keeps the zone it started in. WakeWorker restarts it after a change.
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';

  return {
    getNow: () => new Date(),
    getTimeZone: () => timeZone,
    startTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    addChangeListener(listener) {
      const subscription = OhAlso.addListener('onClockChanged', () => listener());
      return () => subscription.remove();
    },
  };
}
