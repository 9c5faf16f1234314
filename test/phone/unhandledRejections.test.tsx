import { expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';

import { registerRejectionHandler } from '@/services/device/uncaughtErrors';

import { loadServices } from './support/appProcess';
import { takeConsoleMessages } from './support/consoleMessages';
import './support/phone';

/** Returns the callback that a release build gives to Hermes. */
function registerInReleaseBuild() {
  const enablePromiseRejectionTracker =
    jest.fn<(options: { onUnhandled(id: number, reason: unknown): void }) => void>();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  registerRejectionHandler(loadServices);
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  return enablePromiseRejectionTracker.mock.lastCall![0].onUnhandled;
}

test.each([
  ['TypeError', new TypeError('Cannot parse "gate code zebra"')],
  ['Thrown string', 'gate code zebra'],
])('an unhandled rejection is logged as "%s", without its text', async (description, reason) => {
  const { crashLog, settings } = await loadServices();
  await settings.updateSettings({ crashReports: true });

  registerInReleaseBuild()(0, reason);

  await waitFor(async () =>
    expect(await crashLog.readLog()).toContain(`unhandledRejection: ${description}`),
  );
  expect([await crashLog.readLog(), ...takeConsoleMessages()].join()).not.toContain('zebra');
});
