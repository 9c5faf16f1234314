import { getCalendars } from 'expo-localization';

import { OhAlso } from '@/modules/ohalso';
import type { Clock } from '@/types/system';

export function createDeviceClock(): Clock {
  let timeZone = getCalendars()[0].timeZone ?? 'UTC';
  // Registered first, so that change listeners read the new zone.
  OhAlso.addListener('onClockChanged', (event) => {
    timeZone = event.timeZone;
  });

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
