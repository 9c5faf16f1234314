import { describe, expect, test, vi } from 'vitest';

import { DAY_MS } from '@/constants/time';
import { setPendingSettings } from '@/services/settings/pendingSettings';
import { getDaysLeft } from '@/services/trash/trash.service';
import { purgeItem } from '@/test/support/appActions';
import { listAudioFiles } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

const getTimeDaysAgo = (app, dayCount) =>
  new Date(app.platform.clock.getNow().getTime() - dayCount * DAY_MS).toISOString();

async function addVoiceCaptureWithTwoItems(app) {
  const capture = await app.addVoiceCapture();
  const { result: items } = await app.services.captures.convertCaptures([capture.id], () => [
    { type: 'task', title: 'first' },
    { type: 'memory', title: 'second' },
  ]);
  return { capture, items };
}

describe('trash and restore', () => {
  test('a restored item is unchanged', async () => {
    const app = await createTestApp();
    const memory = await app.addMemory('gate code', { body: '4417', tags: ['home'] });
    await app.services.trash.moveToTrash([memory.id]);
    app.platform.clock.advanceBy(1000);
    await app.services.trash.restoreItems([memory.id]);
    expect((await app.services.memories.listMemories('home')).items).toEqual([memory]);
  });

  test('pages list all types, most recently deleted first', async () => {
    const app = await createTestApp();
    const items = [await app.addTask('a'), await app.addTextCapture('b'), await app.addMemory('c')];
    for (const item of items) {
      await app.services.trash.moveToTrash([item.id]);
      app.platform.clock.advanceBy(1000);
    }
    const firstPage = await app.services.trash.listTrash(null, 2);
    const secondPage = await app.services.trash.listTrash(firstPage.nextCursor, 2);
    expect(firstPage.items.map((item) => item.type)).toEqual(['memory', 'capture']);
    expect(secondPage).toMatchObject({ items: [{ type: 'task' }], nextCursor: null });
  });

  test.each([
    [0, 30],
    [29.5, 1],
    [31, 0],
    [-5, 30],
  ])('%d days after deletion, %d days are left', (elapsedDays, expectedDaysLeft) => {
    const now = new Date(Date.parse('2027-01-01T00:00:00Z') + elapsedDays * DAY_MS);
    expect(getDaysLeft('2027-01-01T00:00:00.000Z', 30, now)).toBe(expectedDaysLeft);
  });
});

describe('purge', () => {
  test('deleteForever ignores an item that is not in Trash', async () => {
    const app = await createTestApp();
    const task = await app.addTask('keep');
    await app.services.trash.deleteForever([task.id]);
    expect(await app.services.tasks.getTask(task.id)).toEqual(task);
  });

  test('emptyTrash removes 100 items in one commit', async () => {
    const app = await createTestApp();
    for (let index = 0; index < 100; index += 1) {
      await app.addTask(`task ${index}`, { deletedAt: getTimeDaysAgo(app, 1) });
    }
    const changeCounts: number[] = [];
    app.services.database.addChangeListener((event) => changeCounts.push(event.itemChanges.length));
    await app.services.trash.emptyTrash();
    expect(changeCounts).toEqual([100]);
  });

  test('emptyTrash removes more than one batch', async () => {
    const app = await createTestApp();
    for (let index = 0; index < 130; index += 1) {
      await app.addTask(`task ${index}`, { deletedAt: getTimeDaysAgo(app, 1) });
    }
    await app.services.trash.emptyTrash();
    expect(await app.services.trash.countTrash()).toBe(0);
  });

  test('start-up purges only items older than the retention', async () => {
    const app = await createTestApp();
    await app.addTask('expired', { deletedAt: getTimeDaysAgo(app, 31) });
    await app.addTask('recent', { deletedAt: getTimeDaysAgo(app, 29) });
    await app.restartApp();
    expect((await app.services.trash.listTrash()).items).toMatchObject([{ title: 'recent' }]);
  });

  test('the purge runs daily while the app stays open', async () => {
    const app = await createTestApp();
    await app.addTask('expiring', { deletedAt: getTimeDaysAgo(app, 29.5) });
    app.platform.clock.advanceBy(DAY_MS);
    await expect.poll(() => app.services.trash.countTrash()).toBe(0);
  });

  test('unlimited retention purges nothing', async () => {
    const app = await createTestApp();
    await app.services.settings.updateSettings({ trashRetentionDays: null });
    await app.addTask('old', { deletedAt: getTimeDaysAgo(app, 400) });
    await app.restartApp();
    expect(await app.services.trash.countExpiredItems(30)).toBe(1);
  });

  test('unlimited retention from an unfinished restore purges nothing', async () => {
    const app = await createTestApp();
    await app.addTask('old', { deletedAt: getTimeDaysAgo(app, 400) });
    await app.services.database.runTransaction((writer) =>
      setPendingSettings(writer, { trashRetentionDays: null }),
    );
    await app.services.trash.purgeExpiredItems();
    expect(await app.services.trash.countTrash()).toBe(1);
  });

  test('shared audio stays while one item refers to it', async () => {
    const app = await createTestApp();
    const { capture, items } = await addVoiceCaptureWithTwoItems(app);
    await purgeItem(app, items[0].id);
    expect(await listAudioFiles(app)).toEqual([capture.audioPath]);
  });

  test('the capture and its audio are purged with the last item', async () => {
    const app = await createTestApp();
    const { capture, items } = await addVoiceCaptureWithTwoItems(app);
    for (const item of items) await purgeItem(app, item.id);
    expect(await listAudioFiles(app)).toEqual([]);
    expect(await app.services.captures.getCapture(capture.id)).toBeNull();
  });

  test('a purge interrupted before the file deletion is finished at the next start', async () => {
    silenceWarnings();
    const app = await createTestApp();
    const capture = await app.addVoiceCapture();
    vi.spyOn(app.platform.files, 'deleteFile').mockRejectedValueOnce(new Error('process killed'));
    await purgeItem(app, capture.id);
    await app.restartApp();
    expect(await listAudioFiles(app)).toEqual([]);
    expect(await app.services.captures.countInbox()).toBe(0);
  });

  test('a file that cannot be deleted does not block later purges', async () => {
    silenceWarnings();
    const app = await createTestApp();
    const { files } = app.platform;
    const blocked = await app.addVoiceCapture();
    const expired = await app.addVoiceCapture();
    const { deleteFile } = files;
    files.deleteFile = (path) =>
      path.includes(blocked.id) ? Promise.reject(new Error('EIO')) : deleteFile(path);
    await purgeItem(app, blocked.id);
    await app.services.trash.moveToTrash([expired.id]);
    app.platform.clock.advanceBy(31 * DAY_MS);
    await app.services.processPendingWork();
    expect(await listAudioFiles(app)).toEqual([blocked.audioPath]);
  });
});
