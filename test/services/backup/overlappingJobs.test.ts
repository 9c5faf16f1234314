import { expect, test, vi } from 'vitest';

import { insertItems } from '@/services/items/itemWrite.repository';
import { buildCsv, importFile } from '@/test/services/transfer/support';
import { readLibrary, readTitles } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';
import { silenceWarnings } from '@/test/support/warnings';

import { restoreFile, saveArchive } from './support';

/** More than one batch of every job. */
const ITEM_COUNT = 250;
const OLD_TIME = '2026-01-01T10:00:00.000Z';

async function createAppWithTasks(fields) {
  const app = await createTestApp();
  const { database, itemFactory } = app.services;
  const tasks = Array.from({ length: ITEM_COUNT }, () => ({
    ...itemFactory.buildTask({ type: 'task', title: 'Task' }),
    ...fields,
  }));
  await database.runTransaction((writer) => insertItems(writer, tasks));
  return app;
}

/** Backs up the library, and restores it right after the next commit that changes an item. */
async function scheduleRestore(app) {
  const archivePath = await saveArchive(app);
  const { database } = app.services;
  const { runTransaction } = database;
  const spy = vi.spyOn(database, 'runTransaction').mockImplementation(async (job, options) => {
    let itemChanges;
    const result = await runTransaction((transaction) => {
      ({ itemChanges } = transaction);
      return job(transaction);
    }, options);
    if (itemChanges.length > 0) {
      spy.mockRestore();
      await restoreFile(app, archivePath);
    }
    return result;
  });
}

async function expectRestoreToStop(app, runJob) {
  const expected = await readLibrary(app);
  await scheduleRestore(app);

  await expect(runJob()).rejects.toThrow('replacementCount');

  expect(await readLibrary(app)).toEqual(expected);
}

test('Empty Trash does not continue in a restored library', async () => {
  const app = await createAppWithTasks({ deletedAt: '2027-01-08T09:00:00.000Z' });

  await expectRestoreToStop(app, app.services.trash.emptyTrash);
});

test('the purge of expired items does not continue in a library that keeps its Trash', async () => {
  silenceWarnings();
  const app = await createAppWithTasks({ deletedAt: OLD_TIME });
  const { processPendingWork, settings, trash } = app.services;
  await settings.updateSettings({ trashRetentionDays: null });
  await scheduleRestore(app);

  await settings.updateSettings({ trashRetentionDays: 30 });
  await processPendingWork();

  expect(await trash.countTrash()).toBe(ITEM_COUNT);
});

test('a fresh start does not continue in a restored library', async () => {
  const app = await createAppWithTasks({
    dueAt: '2026-01-02',
    createdAt: OLD_TIME,
    updatedAt: OLD_TIME,
  });

  await expectRestoreToStop(app, app.services.parking.parkStaleItems);
});

test('an import does not continue in a restored library', async () => {
  const app = await createTestApp();

  await expectRestoreToStop(app, () => importFile(app, 'tasks.csv', buildCsv(ITEM_COUNT)));
});

test('Undo import does not continue in a restored library', async () => {
  const app = await createTestApp();
  const { runId } = await importFile(app, 'tasks.csv', buildCsv(ITEM_COUNT));

  await expectRestoreToStop(app, () => app.services.transfer.undoImport(runId));
});

test('an import that finished during a restore can be undone', async () => {
  const app = await createTestApp();
  await restoreFile(app, await saveArchive(app), {
    onPreview: () => importFile(app, 'tasks.csv', buildCsv(3)),
  });
  const [run] = await app.services.transfer.listRecentImports();

  expect(await app.services.transfer.undoImport(run.id)).toEqual({ removedCount: 3, keptCount: 0 });
});

test('a file that was imported before Undo restore is not imported twice', async () => {
  const app = await createTestApp();
  await restoreFile(app, await saveArchive(app));
  await importFile(app, 'tasks.csv', buildCsv(3));
  await app.services.backup.undoRestore();

  expect(await importFile(app, 'tasks.csv', buildCsv(3))).toMatchObject({ importedCount: 0 });
});

test('notes that were typed during a restore are kept', async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('Pay the rent');

  await restoreFile(app, await saveArchive(app), {
    onPreview: () => app.services.tasks.updateTask(id, { notes: 'reference 88213' }),
  });

  expect((await app.services.tasks.getTask(id)).notes).toBe('reference 88213');
});

test("Undo restore removes the backup's version of an item reworded during the restore", async () => {
  const app = await createTestApp();
  const { id } = await app.addTask('Pay the rent');
  await restoreFile(app, await saveArchive(app), {
    onPreview: () => app.services.tasks.updateTask(id, { title: 'Pay the landlord' }),
  });
  expect(await readTitles(app)).toEqual(['Pay the landlord', 'Pay the rent']);

  await app.services.backup.undoRestore();

  expect(await readTitles(app)).toEqual(['Pay the landlord']);
});

test('a task reworded during a restore keeps the other tasks of a capture sorted since', async () => {
  const app = await createTestApp();
  const capture = await app.addTextCapture('rent and milk');
  const archivePath = await saveArchive(app);
  const { result } = await app.services.captures.convertCaptures([capture.id], () => [
    { type: 'task', title: 'Rent' },
    { type: 'task', title: 'Milk' },
  ]);

  await restoreFile(app, archivePath, {
    onPreview: () => app.services.tasks.updateTask(result[0].id, { notes: 'reference 88213' }),
  });

  expect(await readTitles(app)).toEqual(['Milk', 'Rent', 'rent and milk']);
});
