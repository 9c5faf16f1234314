import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';

import type { Settings } from '@/services/settings/settings.schema';
import { advanceDays } from '@/test/support/appActions';
import { readTitles } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

import { restoreFile, saveArchive } from './support';

const AI_SETTINGS = { aiEnabled: true, aiBaseUrl: 'https://ai.example/v1', aiModel: 'small' };
const TWO_MONTHS_LATER = '2027-03-08T10:00:00.000Z';

async function createArchive(settings: Partial<Settings>) {
  const source = await createTestApp();
  await source.services.settings.updateSettings(settings);
  await source.services.trash.moveToTrash([(await source.addMemory('In Trash')).id]);
  return saveArchive(source);
}

test('preferences are restored', async () => {
  const preferences = { snoozeMin: 30, quietHoursStart: '21:00', persistentNotif: true };
  const app = await createTestApp();

  await restoreFile(app, await createArchive(preferences));

  expect(app.services.settings.getSettings()).toMatchObject(preferences);
});

test('a restore does not turn backup on', async () => {
  const app = await createTestApp();

  await restoreFile(app, await createArchive({ backupEnabled: true, driveAccount: 'a@b.example' }));

  expect(app.services.settings.getSettings()).toMatchObject({
    backupEnabled: false,
    driveAccount: null,
  });
});

test('AI stays off and keeps its address by default', async () => {
  const app = await createTestApp();

  await restoreFile(app, await createArchive(AI_SETTINGS));

  expect(app.services.settings.getSettings()).toMatchObject({ aiEnabled: false, aiBaseUrl: '' });
});

test('AI settings are restored when the user asks', async () => {
  const app = await createTestApp();

  await restoreFile(app, await createArchive(AI_SETTINGS), { includesAiSettings: true });

  expect(app.services.settings.getSettings()).toMatchObject(AI_SETTINGS);
});

test('the AI key is in no entry of the archive', async () => {
  const app = await createTestApp();
  await app.services.ai.saveConnection({
    address: 'ai.example',
    model: 'small',
    apiKey: 'sk-4417',
  });

  const entries = unzipSync(readFileSync(await saveArchive(app)));

  const contents = Buffer.concat(Object.values(entries));
  expect(contents.includes('ai.example')).toBe(true);
  expect(contents.includes('sk-4417')).toBe(false);
});

test.each([
  [null, 30],
  [30, null],
] as const)(
  'local retention %s and archived retention %s give "never"',
  async (local, archived) => {
    const app = await createTestApp({ now: TWO_MONTHS_LATER });
    await app.services.settings.updateSettings({ trashRetentionDays: local });

    await restoreFile(app, await createArchive({ trashRetentionDays: archived }));
    await advanceDays(app, 60);

    expect(await readTitles(app)).toEqual(['In Trash']);
  },
);

test("an old backup's Trash gets a new 30 days", async () => {
  const app = await createTestApp({ now: TWO_MONTHS_LATER });

  await restoreFile(app, await createArchive({ trashRetentionDays: 30 }));
  await advanceDays(app, 29);
  expect(await readTitles(app)).toEqual(['In Trash']);
  await advanceDays(app, 2);

  expect(await readTitles(app)).toEqual([]);
});
