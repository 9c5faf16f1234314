import { expect, test } from 'vitest';

import { advanceDays, purgeItem } from '@/test/support/appActions';
import { listAudioFiles, readLibrary, readTitles } from '@/test/support/libraryState';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { createAppWithItems, listBackupFiles, restoreFile, saveArchive } from './support';

async function createRestoredApp() {
  const source = await createAppWithItems('Restored');
  const memory = await source.addMemory('Restored memory');
  await source.services.settings.updateSettings({ snoozeMin: 30 });
  const app = await createAppWithItems('Original');
  const originalLibrary = await readLibrary(app);
  await restoreFile(app, await saveArchive(source));
  return { app, source, memory, originalLibrary };
}

test('undo brings back the rows and audio, also after a restart', async () => {
  const { app, originalLibrary } = await createRestoredApp();
  await advanceDays(app, 6);
  await app.restartApp();

  await app.services.backup.undoRestore();

  expect(await readLibrary(app)).toEqual(originalLibrary);
  expect(listBackupFiles(app)).toEqual([]);
});

test('undo reverts only the settings that the restore changed', async () => {
  const { app } = await createRestoredApp();
  await app.services.settings.updateSettings({ quietHoursEnd: '07:00' });

  await app.services.backup.undoRestore();

  expect(app.services.settings.getSettings()).toMatchObject({
    snoozeMin: 10,
    quietHoursEnd: '07:00',
  });
});

test('undo keeps a recording made since, with the task it became', async () => {
  const { app } = await createRestoredApp();
  const capture = await app.addVoiceCapture(5000);
  await app.services.captures.convertCaptures([capture.id], () => [{ type: 'task', title: 'New' }]);

  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual([
    'New',
    'Original',
    'Voice note, 0:05',
    'Voice note, 0:42',
  ]);
  expect(await listAudioFiles(app)).toContain(capture.audioPath);
});

test('undo keeps a draft', async () => {
  const { app } = await createRestoredApp();
  await app.services.drafts.saveDraft({ id: 'draft', kind: 'text', source: 'app', text: 'Typing' });

  await app.services.backup.undoRestore();
  await app.restartApp();

  expect(await readTitles(app)).toContain('Typing');
});

test('a capture that added no words to a restored task returns to the Inbox', async () => {
  const { app, source } = await createRestoredApp();
  const [task] = (await source.services.tasks.listSection('noDate')).items;
  const capture = await app.addTextCapture(task.title);
  await app.services.duplicates.mergeIntoTask(capture.id, task.id);

  await app.services.backup.undoRestore();

  expect(await app.services.captures.getCapture(capture.id)).toMatchObject({ state: 'inbox' });
});

test('audio that was purged after the restore is still there for the undo', async () => {
  const app = await createTestApp();
  const capture = await app.addVoiceCapture();
  const originalLibrary = await readLibrary(app);
  await restoreFile(app, await saveArchive(app));
  await purgeItem(app, capture.id);

  await app.services.backup.undoRestore();

  expect(await readLibrary(app)).toEqual(originalLibrary);
});

test('two restores in a row can both be undone', async () => {
  const { app, source, originalLibrary } = await createRestoredApp();
  await restoreFile(app, await saveArchive(await createAppWithItems('Second try')));

  await app.services.backup.undoRestore();
  expect(await readLibrary(app)).toMatchObject(await readLibrary(source));
  await app.services.backup.undoRestore();

  expect(await readLibrary(app)).toEqual(originalLibrary);
});

test.each<[string, (app: TestApp) => Promise<void>]>([
  ['after 7 days', (app) => advanceDays(app, 7)],
  ['on request', (app) => app.services.backup.deleteSafetyCopies()],
])('the safety copy and its audio are deleted %s', async (_, endUndoPeriod) => {
  const { app, source } = await createRestoredApp();

  await endUndoPeriod(app);

  expect(listBackupFiles(app)).toEqual([]);
  expect(await readLibrary(app)).toEqual(await readLibrary(source));
  await expect(app.services.backup.undoRestore()).rejects.toMatchObject({ kind: 'noSafetyCopy' });
});

test('a clock that is set back does not delete the safety copy', async () => {
  const { app } = await createRestoredApp();

  app.platform.clock.setTime('2009-01-01T00:00:00.000Z');
  await app.services.processPendingWork();

  expect(await app.services.backup.findSafetyCopy()).not.toBeNull();
});

test('undo keeps a restored item whose words were edited', async () => {
  const { app, memory } = await createRestoredApp();
  await app.services.memories.updateMemory(memory.id, { body: 'Gate 4417' });

  await app.services.backup.undoRestore();

  expect(await app.services.memories.getMemory(memory.id)).toMatchObject({ body: 'Gate 4417' });
});

test('undo keeps both versions of an item that was edited before and after the restore', async () => {
  const app = await createTestApp();
  const { id } = await app.addMemory('Gate');
  const archivePath = await saveArchive(app);
  await app.services.memories.updateMemory(id, { title: 'Gate 4417' });
  await restoreFile(app, archivePath);
  await app.services.memories.updateMemory(id, { title: 'Gate is green' });

  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Gate 4417', 'Gate is green']);
});

test('undo keeps one version of an item whose edit only added words', async () => {
  const app = await createTestApp();
  const { id } = await app.addMemory('Gate');
  await restoreFile(app, await saveArchive(app));
  await app.services.memories.updateMemory(id, { title: 'Gate 4417' });

  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Gate 4417']);
});

test("two undos remove the backup's version of an item reworded after two restores", async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('From backup');
  const archivePath = await saveArchive(app);
  await app.services.tasks.updateTask(id, { title: 'Original' });
  await restoreFile(app, archivePath);
  await restoreFile(app, archivePath);
  await app.services.tasks.updateTask(id, { title: 'Reworded' });

  await app.services.backup.undoRestore();
  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Original', 'Reworded']);
});

test('two undos keep an edit that was made between the restores', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('From backup');
  const archivePath = await saveArchive(app);
  await app.services.tasks.updateTask(id, { title: 'Original' });
  await restoreFile(app, archivePath);
  await app.services.tasks.updateTask(id, { title: 'Between' });
  await restoreFile(app, archivePath);
  await app.services.tasks.updateTask(id, { title: 'Reworded' });

  await app.services.backup.undoRestore();
  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Between', 'Original', 'Reworded']);
});

test('two undos keep the edit of a restored item whose type has changed', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('Gate');
  const archivePath = await saveArchive(app);
  await restoreFile(app, archivePath);
  await restoreFile(app, archivePath);
  await app.services.conversion.convertTaskToMemory(id);
  await app.services.memories.updateMemory(id, { title: 'Gate 4417' });

  await app.services.backup.undoRestore();
  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Gate 4417']);
});
