import { expect, test } from 'vitest';

import { interceptMethods } from '@/test/support/methodInterception';
import { createTestApp } from '@/test/support/testApp';

import { createAppWithItems, restoreFile, saveArchive } from './backup/support';
import { exportFile, importFile } from './transfer/support';

const DURABLE_METHOD_NAMES = ['syncFile', 'moveFile', 'syncDirectory', 'replaceFromFile'];

/** `steps` receives, in order, the calls that decide what survives a power loss. */
async function createRecordedApp() {
  const steps: string[] = [];
  function recordCall({ methodName, parameters, invokeMethod }) {
    if (DURABLE_METHOD_NAMES.includes(methodName)) steps.push(methodName);
    if (parameters[0] === 'COMMIT') steps.push('COMMIT');
    return invokeMethod(...parameters);
  }
  const app = await createTestApp({
    configurePlatform(platform) {
      platform.files = interceptMethods(platform.files, recordCall);
      platform.databaseDriver = interceptMethods(platform.databaseDriver, recordCall);
    },
  });
  return { app, steps };
}

test('a restore syncs a recording and its directory before it replaces the database', async () => {
  const { app, steps } = await createRecordedApp();

  await restoreFile(app, await saveArchive(await createAppWithItems('Dentist')));

  expect(steps.filter((step) => step !== 'COMMIT')).toEqual([
    'syncFile',
    'moveFile',
    'syncDirectory',
    'replaceFromFile',
  ]);
});

test('a restore does not sync a recording that the phone already has', async () => {
  const { app, steps } = await createRecordedApp();
  await app.addVoiceCapture();

  await restoreFile(app, await saveArchive(app));

  expect(steps).not.toContain('syncFile');
});

test('an import syncs a recording and its directory before it commits the item', async () => {
  const bytes = await exportFile(await createAppWithItems('Dentist'), 'markdown');
  const { app, steps } = await createRecordedApp();

  await importFile(app, 'export.zip', bytes);

  expect(steps.join(' ')).toMatch(/syncFile .*moveFile syncDirectory COMMIT/);
});
