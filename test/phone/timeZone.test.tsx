import { afterEach, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { refreshHermesTimeZone } from '@/services/device/hermesTimeZone';

import { ohAlsoModule } from './native/ohAlso';
import { loadServices } from './support/appProcess';
import { addCapture, listInboxCaptures } from './support/items';
import { openHome } from './support/phone';

jest.mock('@/services/device/hermesTimeZone');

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

test('the zone in Hermes is refreshed before a listener reads the time', async () => {
  const calls: string[] = [];
  jest.mocked(refreshHermesTimeZone).mockImplementation(() => calls.push('refresh'));
  const { platform } = await loadServices();
  platform.clock.addChangeListener(() => calls.push('listener'));

  await changeTimeZone('Asia/Tokyo');

  expect(calls).toEqual(['refresh', 'listener']);
});
