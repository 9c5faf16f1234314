import { getCalendars } from 'expo-localization';

import { OhAlso } from '@/modules/ohalso';
import type { Clock } from '@/types/system';
import { createEmitter } from '@/utils/emitter';

import { refreshHermesTimeZone } from './hermesTimeZone';

function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createDeviceClock(): Clock {
  const changes = createEmitter();
  // Updated together with the cache in Hermes, so that it agrees with `Date`.
  let timeZone = readTimeZone();

  OhAlso.addListener('onClockChanged', () => {
    refreshHermesTimeZone();
    timeZone = readTimeZone();
    changes.emitEvent();
  });

  return {
    getNow: () => new Date(),
    getTimeZone: () => timeZone,
    startTimer(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      return () => clearTimeout(timeoutId);
    },
    addChangeListener: changes.addListener,
  };
}
