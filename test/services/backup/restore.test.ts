import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/constants/time';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { advanceDays } from '@/test/support/appActions';
import { listAudioFiles, readLibrary, readTitles } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

import {
  createAppWithItems,
  createConnectedApp,
  listBackupFiles,
  restoreFile,
  restoreNewestBackup,
  saveArchive,
} from './support';
import { writeVoiceEntry } from '../outbox/outboxFiles';

test('a backup with unusual text restores the same rows and audio on a new install', async () => {
  const source = await createConnectedApp();
  await source.addTask('pä ß 🔑', { tags: ['pä ß 🔑'] });
  await source.addMemory('明天去银行', { body: 'mum\'s\r\n"key"; DROP TABLE' });
  await source.addVoiceCapture();
  await source.services.backup.backUpNow();
  const app = await createConnectedApp(source);

  await restoreNewestBackup(app);
  await app.restartApp();

  expect(await readLibrary(app)).toEqual(await readLibrary(source));
});

test('search finds the restored items and not the replaced ones', async () => {
  const app = await createAppWithItems('Dentist replaced');

  await restoreFile(app, await saveArchive(await createAppWithItems('Dentist restored')));

  const { results } = await app.services.search.searchItems('dentist');
  expect(results).toMatchObject([{ item: { title: 'Dentist restored' } }]);
});

test('a replaced recording is not adopted as a new capture', async () => {
  const source = await createAppWithItems('Restored');
  const app = await createAppWithItems('Replaced');

  await restoreFile(app, await saveArchive(source));
  await app.restartApp();

  expect(await readTitles(app)).toEqual(await readTitles(source));
});

test('the preview gives the date, device and counts', async () => {
  const source = await createAppWithItems('Restored');
  await source.services.trash.moveToTrash([(await source.addMemory('Trashed')).id]);
  const app = await createTestApp();
  await app.addTextCapture('Replaced');
  const previews: unknown[] = [];

  await restoreFile(app, await saveArchive(source), {
    onPreview: (preview) => previews.push(preview),
  });

  expect(previews).toEqual([
    {
      createdAt: '2027-01-08T10:00:00.000Z',
      deviceModel: 'Test phone',
      counts: { tasks: 1, memories: 0, captures: 1 },
      ai: null,
      replacedCounts: { tasks: 0, memories: 0, captures: 1 },
    },
  ]);
});

test('cancelling at the confirmation changes nothing', async () => {
  const archivePath = await saveArchive(await createAppWithItems('Restored'));
  const app = await createAppWithItems('Local');
  const libraryBefore = await readLibrary(app);

  const restore = restoreFile(app, archivePath, { onPreview: app.services.backup.cancelOperation });

  await expect(restore).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await readLibrary(app)).toEqual(libraryBefore);
  expect(listBackupFiles(app)).toEqual([]);
});

test('a damaged local recording is replaced by the archived one', async () => {
  const app = await createTestApp();
  const { id, audioPath } = await app.addVoiceCapture();
  const archivePath = await saveArchive(app);
  await app.platform.files.writeText(getAudioFilePath(audioPath!), 'damaged');

  await restoreFile(app, archivePath);

  const restored = await app.services.captures.getCapture(id);
  const audio = await app.platform.files.readText(getAudioFilePath(restored!.audioPath!));
  expect(audio).toBe(`audio of ${id}`);
});

describe('during a restore', () => {
  async function createRestoreScenario() {
    const source = await createTestApp();
    await source.addTask('Restored');
    return { app: await createTestApp(), archivePath: await saveArchive(source) };
  }

  test('every capture is kept, whichever step it arrives in', async () => {
    const { app, archivePath } = await createRestoreScenario();
    const texts: string[] = [];
    let isRestoring = true;

    const restore = restoreFile(app, archivePath).finally(() => (isRestoring = false));
    while (isRestoring) {
      texts.push((await app.addTextCapture(`Thought ${texts.length}`)).text!);
      await new Promise(setImmediate);
    }
    await restore;

    expect(await readTitles(app)).toEqual(['Restored', ...texts].sort());
  });

  test('a new recording keeps its audio after the safety copy expires', async () => {
    const { app, archivePath } = await createRestoreScenario();

    await restoreFile(app, archivePath, { onPreview: () => app.addVoiceCapture() });
    await advanceDays(app, 7);

    expect(await readTitles(app)).toEqual(['Restored', 'Voice note, 0:42']);
    expect(await listAudioFiles(app)).toHaveLength(1);
  });

  test('a recording that waits in the outbox is kept', async () => {
    const { app, archivePath } = await createRestoreScenario();

    await restoreFile(app, archivePath, { onPreview: () => writeVoiceEntry(app, 'tile', 10_000) });
    await app.restartApp();

    expect(await readTitles(app)).toEqual(['Restored', 'Voice note, 0:10']);
    expect(await listAudioFiles(app)).toEqual(['tile.m4a']);
  });

  test('a draft is kept', async () => {
    const { app, archivePath } = await createRestoreScenario();
    const draft = { id: 'draft', kind: 'text', source: 'app', text: 'Still typing' } as const;

    await restoreFile(app, archivePath, { onPreview: () => app.services.drafts.saveDraft(draft) });
    await app.restartApp();

    expect(await readTitles(app)).toEqual(['Restored', 'Still typing']);
  });
});

describe('reminders', () => {
  const DUE_AT = '2027-01-08T11:00:00.000Z';

  async function createReminderScenario() {
    const source = await createTestApp();
    await source.addTask('Call', { dueAt: DUE_AT, reminderOffsetMin: 0 });
    await source.services.processPendingWork();
    return { source, archivePath: await saveArchive(source) };
  }

  test('the alarms are rebuilt from the restored tasks', async () => {
    const { archivePath } = await createReminderScenario();
    const app = await createTestApp();
    await app.addTask('Replaced', { dueAt: '2027-01-08T12:00:00.000Z', reminderOffsetMin: 0 });

    await restoreFile(app, archivePath);

    const listAlarmTimes = () => app.platform.notifier.getState().alarms.map(({ atISO }) => atISO);
    await expect.poll(listAlarmTimes).toEqual([DUE_AT]);
  });

  test('one that rang after the backup is neither missed nor rung again', async () => {
    const { source: app, archivePath } = await createReminderScenario();
    const { clock, notifier } = app.platform;
    clock.advanceBy(2 * HOUR_MS);
    await app.services.processPendingWork();
    notifier.setState({ presented: [] });

    await restoreFile(app, archivePath);
    await app.restartApp();

    expect(notifier.deliveries).toHaveLength(1);
    expect(notifier.getState()).toMatchObject({ alarms: [], presented: [] });
  });
});
