import { beforeEach, expect, test } from 'vitest';

import { createTestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

beforeEach(silenceWarnings);

async function createCrashLog({ isEnabled }) {
  const { services } = await createTestApp();
  await services.settings.updateSettings({ crashReports: isEnabled });
  return services.crashLog;
}

test('nothing is logged while crash reporting is off', async () => {
  const crashLog = await createCrashLog({ isEnabled: false });
  await crashLog.reportError('save', new Error('failure'));
  expect(await crashLog.readLog()).toBe('');
});

test('an entry has the error type and stack but not the message', async () => {
  const crashLog = await createCrashLog({ isEnabled: true });
  await crashLog.reportError('save', new TypeError('gate code\n    at secret place 9:30:15'));
  const log = await crashLog.readLog();
  expect(log).toMatch(/save: TypeError\n\s+at .*crashLog\.test\.ts/);
  expect(log).not.toMatch(/gate code|secret place/);
});

test('the log keeps the newest 20 entries', async () => {
  const crashLog = await createCrashLog({ isEnabled: true });
  for (let index = 1; index <= 25; index += 1) await crashLog.reportError(`step${index}`, 'text');
  const operations = (await crashLog.readLog()).match(/step\d+/g);
  expect([operations.length, operations[0], operations.at(-1)]).toEqual([20, 'step25', 'step6']);
});

test('clearLog empties the log', async () => {
  const crashLog = await createCrashLog({ isEnabled: true });
  await crashLog.reportError('save', new Error('failure'));
  await crashLog.clearLog();
  expect(await crashLog.readLog()).toBe('');
});

test('workers that run after dispose log nothing', async () => {
  const app = await createTestApp();
  await app.services.settings.updateSettings({ crashReports: true });
  const disposedServices = app.services;
  await app.restartApp();

  await disposedServices.processPendingWork();

  expect(await app.services.crashLog.readLog()).toBe('');
});
