import { afterEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { ohAlsoModule } from './native/ohAlso';
import { loadServices } from './support/appProcess';
import { addCapture, listInboxCaptures } from './support/items';
import { openHome } from './support/phone';

const INITIAL_TIME_ZONE = process.env.TZ;

/** Changes the zone that expo-localization reports. Jest's `Date` keeps its own. */
async function changeTimeZone(timeZone: string | undefined) {
  process.env.TZ = timeZone;
  await act(() => ohAlsoModule.emit('onClockChanged'));
}

afterEach(() => changeTimeZone(INITIAL_TIME_ZONE));

test('an open app saves captures in the new zone', async () => {
  await openHome();

  await changeTimeZone('Asia/Tokyo');
  await act(() => addCapture('gate code 4417'));

  expect(await listInboxCaptures()).toMatchObject([{ timeZone: 'Asia/Tokyo' }]);
});

test('the cache in Hermes is reset before a listener reads the time', async () => {
  const calls: string[] = [];
  jest.spyOn(ohAlsoModule, 'resetTimeZoneCache').mockImplementation(() => calls.push('reset'));
  const { platform } = await loadServices();
  platform.clock.addChangeListener(() => calls.push('listener'));

  await changeTimeZone('Asia/Tokyo');

  expect(calls).toEqual(['reset', 'listener']);
});
