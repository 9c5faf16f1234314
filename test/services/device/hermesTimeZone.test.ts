import { expect, test, vi } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { refreshHermesTimeZone } from '@/services/device/hermesTimeZone';
import { PROJECT_DIRECTORY, readText } from '@/test/android/nativeSources';

// From include/hermes/VM/JSLib/DateCache.h. After an upgrade, read it and DateCache.cpp again.
const HERMES_VERSION = 'hermes-v260318099.0.5';
const CACHED_INTERVAL_COUNT = 32;
const INTERVAL_MERGE_DISTANCE_MS = 19 * DAY_MS;

/** The times whose UTC offset one refresh reads, in order. */
function listReadTimesMs() {
  const offsetSpy = vi.spyOn(Date.prototype, 'getTimezoneOffset');
  refreshHermesTimeZone();
  const timesMs = offsetSpy.mock.contexts.map(Number);
  offsetSpy.mockRestore();
  return timesMs;
}

test('React Native uses the Hermes version whose cache the refresh depends on', () => {
  const version = readText(PROJECT_DIRECTORY, 'node_modules/react-native/sdks/.hermesv1version');

  expect(version.trim()).toBe(HERMES_VERSION);
});

test('a refresh reads more separate intervals than Hermes caches', () => {
  const timesMs = listReadTimesMs();

  const separateTimesMs = timesMs
    .slice(1)
    .filter((timeMs, index) => timeMs - timesMs[index]! > INTERVAL_MERGE_DISTANCE_MS);

  expect(separateTimesMs.length).toBeGreaterThan(CACHED_INTERVAL_COUNT);
});

test('a refresh reads the current time last, because a standard offset can have changed since 1970', () => {
  const startedAtMs = Date.now();

  expect(listReadTimesMs().at(-1)).toBeGreaterThanOrEqual(startedAtMs);
});
