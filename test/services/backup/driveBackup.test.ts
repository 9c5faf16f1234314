import { describe, expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS } from '@/constants/time';
import { BackupError } from '@/services/backup/backupErrors';
import { getBackupWarning } from '@/services/backup/backupRules';
import { advanceDays } from '@/test/support/appActions';
import { TEST_ACCOUNT } from '@/test/support/fakeDrive';
import { MOBILE_DATA, WIFI } from '@/test/support/fakeSystem';
import { readItems } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { createConnectedApp, listBackupFiles, restoreNewestBackup, waitForPhase } from './support';

const getSettings = (app: TestApp) => app.services.settings.getSettings();
const getWarning = (app: TestApp) =>
  getBackupWarning(getSettings(app), app.platform.clock.getNow());

/** The task count of each stored backup, newest first. */
async function listTaskCounts({ platform }: TestApp) {
  return (await platform.backupStore.list()).map((backup) => backup.counts.tasks);
}

async function createBackedUpApp(taskCount = 1) {
  const app = await createConnectedApp();
  for (let index = 0; index < taskCount; index++) await app.addTask(`Task ${index}`);
  await app.services.backup.backUpNow();
  return app;
}

async function purgeTasks(app: TestApp, taskCount: number) {
  const ids = (await readItems(app)).slice(0, taskCount).map((item) => item.id);
  await app.services.trash.moveToTrash(ids);
  await app.services.trash.emptyTrash();
}

describe('account', () => {
  test('connecting stores the account', async () => {
    const app = await createConnectedApp();

    expect(getSettings(app)).toMatchObject({ backupEnabled: true, driveAccount: TEST_ACCOUNT });
  });

  test('connecting starts the first backup', async () => {
    const app = await createTestApp();
    await app.addTask('First');

    await app.services.backup.connectDrive();

    await expect.poll(() => getSettings(app).lastBackupAt).not.toBeNull();
    await expect.poll(app.services.backup.getActivity).toBeNull();
  });

  test('a cancelled sign-in leaves backup off', async () => {
    const app = await createTestApp();
    vi.spyOn(app.platform.backupAccount, 'signIn').mockResolvedValue(null);

    expect(await app.services.backup.connectDrive()).toBe(false);
    expect(getSettings(app).backupEnabled).toBe(false);
  });

  test('disconnecting keeps the stored backups', async () => {
    const app = await createBackedUpApp();

    await app.services.backup.disconnectDrive();

    expect(getSettings(app)).toMatchObject({ backupEnabled: false, driveAccount: null });
    expect(await listTaskCounts(app)).toEqual([1]);
  });

  test('with backup off, the store is never called', async () => {
    const app = await createTestApp();
    const list = vi.spyOn(app.platform.backupStore, 'list');
    await app.addTask('Private');

    await advanceDays(app, 2);
    await expect(app.services.backup.backUpNow()).rejects.toMatchObject({ kind: 'notConnected' });

    expect(list).not.toHaveBeenCalled();
  });
});

describe('rotation', () => {
  test('the latest 3 backups are kept', async () => {
    const app = await createBackedUpApp();

    for (const title of ['Second', 'Third', 'Fourth']) {
      await app.addTask(title);
      await advanceDays(app, 1);
    }

    expect(await listTaskCounts(app)).toEqual([4, 3, 2]);
  });

  test('an upload with a wrong checksum is deleted and costs no older backup', async () => {
    const app = await createBackedUpApp();
    const { backupStore, files } = app.platform;
    await app.services.backup.backUpNow();
    await app.services.backup.backUpNow();
    const backupsBefore = await backupStore.list();
    const { upload } = backupStore;
    backupStore.upload = async (archivePath, metadata) => {
      await files.writeText(archivePath, 'corrupted in transit');
      return upload(archivePath, metadata);
    };

    await expect(app.services.backup.backUpNow()).rejects.toMatchObject({
      kind: 'uploadCorrupted',
    });

    expect(await backupStore.list()).toEqual(backupsBefore);
  });

  test('four daily runs on an emptied database keep the 50-item backup and warn', async () => {
    const app = await createBackedUpApp(50);
    await purgeTasks(app, 50);

    for (let day = 0; day < 4; day++) await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([50]);
    expect(getWarning(app)).toBe('fewerItems');
  });

  test('an empty library is not uploaded even when confirmed', async () => {
    const app = await createBackedUpApp();
    await purgeTasks(app, 1);

    expect(await app.services.backup.backUpNow('confirmed')).toEqual({ status: 'empty' });
    expect(await listTaskCounts(app)).toEqual([1]);
  });

  test.each([
    [5, [5, 10]],
    [6, [10]],
  ])('after %i of 10 items are purged, the daily run leaves %j', async (purgedCount, expected) => {
    const app = await createBackedUpApp(10);
    await purgeTasks(app, purgedCount);

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual(expected);
  });

  test('confirming a smaller library ends the pause', async () => {
    const app = await createBackedUpApp(10);
    await purgeTasks(app, 8);
    expect(await app.services.backup.backUpNow()).toMatchObject({ reason: 'fewerItems' });

    await app.services.backup.backUpNow('confirmed');

    expect(await listTaskCounts(app)).toEqual([2, 10]);
    expect(getWarning(app)).toBeNull();
  });

  test('a new install uploads nothing while backups exist and the user has not chosen', async () => {
    const app = await createConnectedApp(await createBackedUpApp());
    await app.addTask('On the new phone');

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1]);
    expect(getWarning(app)).toBe('existingBackups');
  });

  test('a new install resumes daily backups after a restore', async () => {
    const app = await createConnectedApp(await createBackedUpApp());
    await restoreNewestBackup(app);
    await app.addTask('On the new phone');

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([2, 1]);
  });
});

describe('daily run', () => {
  test('waits for a day to pass', async () => {
    const app = await createBackedUpApp();
    await app.addTask('Second');

    await advanceDays(app, 0.9);

    expect(await listTaskCounts(app)).toEqual([1]);
  });

  test('does not use mobile data', async () => {
    const app = await createBackedUpApp();
    await app.addTask('Second');
    app.platform.network.setState(MOBILE_DATA);

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1]);
  });

  test.each<[string, (app: TestApp) => void]>([
    ['on foreground', (app) => app.platform.lifecycle.setForeground(true)],
    ['when Wi-Fi connects', (app) => app.platform.network.setState(WIFI)],
  ])('catches up %s', async (_, emitEvent) => {
    const app = await createBackedUpApp();
    await app.addTask('Second');
    app.platform.clock.advanceBy(DAY_MS);

    emitEvent(app);
    await waitForPhase(app, 'uploading');
    await app.services.processPendingWork();

    expect(await listTaskCounts(app)).toEqual([2, 1]);
  });

  test('stops without an error when Wi-Fi is lost', async () => {
    const app = await createBackedUpApp();
    await app.addTask('Second');
    void waitForPhase(app, 'packing').then(() => app.platform.network.setState(MOBILE_DATA));

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1]);
    expect(getSettings(app).backupFailure).toBeNull();
  });

  test('is skipped when only a repeating reminder has advanced', async () => {
    const app = await createConnectedApp();
    const dueAt = '2027-01-08T11:00';
    const schedule = { dueAt, repeatStart: dueAt, repeatRule: 'FREQ=DAILY', reminderOffsetMin: 0 };
    await app.addTask('Pills', schedule);
    await app.services.backup.backUpNow();

    await app.restartApp();
    for (let day = 0; day < 8; day++) await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1]);
    expect(getWarning(app)).toBeNull();
  });

  test('is not skipped after a settings change', async () => {
    const app = await createBackedUpApp();
    await app.services.settings.updateSettings({ snoozeMin: 30 });

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1, 1]);
  });

  test('is not skipped after a change made during the previous backup', async () => {
    const app = await createConnectedApp();
    await app.addTask('First');
    const lateTask = waitForPhase(app, 'packing').then(() => app.addTask('Second'));
    await Promise.all([app.services.backup.backUpNow(), lateTask]);

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([2, 1]);
  });

  test('is not skipped when the last backup was deleted from Drive', async () => {
    const app = await createBackedUpApp();
    const [backup] = await app.platform.backupStore.list();
    await app.platform.backupStore.delete(backup!.id);

    await advanceDays(app, 1);

    expect(await listTaskCounts(app)).toEqual([1]);
  });
});

describe('failures', () => {
  test('a failed upload is stored for the screen and retried an hour later', async () => {
    const app = await createBackedUpApp();
    await app.addTask('Second');
    const error = new BackupError('driveFull', 'HTTP 403');
    vi.spyOn(app.platform.backupStore, 'upload').mockRejectedValueOnce(error);

    await advanceDays(app, 1);
    expect(getSettings(app).backupFailure?.message).toBe(error.userMessage);
    await advanceDays(app, HOUR_MS / DAY_MS);

    expect(getSettings(app).backupFailure).toBeNull();
    expect(await listTaskCounts(app)).toEqual([2, 1]);
  });

  test('the user is warned after a week without a good backup', async () => {
    const app = await createBackedUpApp();
    app.platform.network.setState(MOBILE_DATA);

    await advanceDays(app, 6);
    expect(getWarning(app)).toBeNull();
    await advanceDays(app, 1);

    expect(getWarning(app)).toBe('overdue');
  });

  test('a cancelled backup uploads nothing and leaves no files', async () => {
    const app = await createBackedUpApp();
    void waitForPhase(app, 'packing').then(app.services.backup.cancelOperation);

    await expect(app.services.backup.backUpNow()).rejects.toMatchObject({ kind: 'cancelled' });

    expect(await listTaskCounts(app)).toEqual([1]);
    expect(listBackupFiles(app)).toEqual([]);
  });
});
