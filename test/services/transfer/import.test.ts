import { describe, expect, test, vi } from 'vitest';

import { getAudioFilePath } from '@/services/audio/audioFiles';
import { updateItem } from '@/services/items/itemWrite.repository';
import { IMPORT_DIRECTORY } from '@/services/transfer/transferPaths';
import { createReminderApp } from '@/test/services/reminders/reminderApp';
import { buildKeepZip, readImportFixture } from '@/test/support/importFiles';
import { listAudioFiles, readItems, readLibrary, readTitles } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

import { buildCsv, importFile, interceptPhase, previewFile } from './support';

const EMPTY_LIBRARY = { items: [], audioHashes: {} };

const findByTitle = async (app, title) =>
  (await readItems(app)).find((item) => item.title === title);
const editItem = (app, item, patch) =>
  app.services.database.runTransaction((transaction) => updateItem(transaction, item, patch));

/** Makes the next call of `object[methodName]` hang, as in a killed process, and resolves then. */
function blockNextCall(object, methodName) {
  return new Promise<void>((resolve) => {
    vi.spyOn(object, methodName).mockImplementationOnce(() => new Promise(() => resolve()));
  });
}

async function killDuringPhase(app, phase, startOperation) {
  await new Promise((resolve) => {
    interceptPhase(app, phase, () =>
      resolve(blockNextCall(app.services.database, 'runTransaction')),
    );
    void startOperation();
  });
  await app.restartApp();
}

describe('importing', () => {
  test('a preview stores nothing', async () => {
    const app = await createTestApp();
    await previewFile(app, 'takeout.zip', buildKeepZip());
    expect(await readLibrary(app)).toEqual(EMPTY_LIBRARY);
  });

  test('stores a recording under a generated name', async () => {
    const app = await createTestApp();
    await importFile(app, 'takeout.zip', buildKeepZip());

    const { audioPath } = await findByTitle(app, 'Tune for the chorus');
    expect(audioPath).toMatch(/^[\da-f-]{36}\.3gp$/);
    expect(await app.platform.files.readText(getAudioFilePath(audioPath))).toBe('audio bytes');
  });

  test('deletes its copy of the file', async () => {
    const app = await createTestApp();
    await importFile(app, 'a.csv', buildCsv(1));
    expect(await app.platform.files.listFileNames(IMPORT_DIRECTORY)).toEqual([]);
  });

  test('keeps every word of a very long note', async () => {
    const app = await createTestApp();
    await importFile(app, 'diary.txt', 'word '.repeat(50_000));

    const words = (await readItems(app)).flatMap((memory) => memory.body.split(' '));
    expect(words).toHaveLength(50_000);
  });

  test('can make one capture per line', async () => {
    const app = await createTestApp();
    await previewFile(app, 'list.txt', '- buy milk\n\nring mum');
    await app.services.transfer.changeReadOptions({ isCapturePerLine: true });

    await app.services.transfer.runImport({ parksLateTasks: false });

    expect(await readTitles(app)).toEqual(['buy milk', 'ring mum']);
    expect((await readItems(app))[0]).toMatchObject({ type: 'capture', source: 'import' });
  });

  test('parks only late tasks that are open and do not repeat', async () => {
    const app = await createTestApp();
    const csv =
      'Title,Due,Done,Repeat\nLate,2020-01-20\nDone,2020-01-20,yes\nRepeat,2020-01-20,,daily\nRecent,2027-01-07';

    await importFile(app, 'a.csv', csv, true);

    expect((await readItems(app)).filter((task) => task.parkedAt)).toMatchObject([
      { title: 'Late' },
    ]);
  });

  test('rings for a future date and not for a past one', async () => {
    const app = await createReminderApp();
    await importFile(app, 'a.csv', 'Title,Due\nPast,2027-01-08 09:55\nFuture,2027-01-08 11:00');

    await app.advanceWithoutProcessTo('2027-01-08T11:01');

    expect(app.platform.notifier.deliveries.map(({ payload }) => payload.title)).toEqual([
      'Future',
    ]);
  });

  test('saves a capture before a running import ends', async () => {
    const app = await createTestApp();
    let phaseAfterSave;
    interceptPhase(app, 'importing', async () => {
      await app.addTextCapture('buy milk');
      phaseAfterSave = app.services.transfer.getState().activity?.phase;
    });

    await importFile(app, 'a.csv', buildCsv(1000));

    expect(phaseAfterSave).toBe('importing');
  });
});

describe('duplicates', () => {
  test.each([
    'todoist.csv',
    'ticktick.csv',
    'spreadsheet.csv',
    'todo.txt',
    'checklist.txt',
    'todos.ics',
  ])('a renamed %s has nothing new a year later', async (name) => {
    const app = await createTestApp();
    const { importedCount } = await importFile(app, name, readImportFixture(name));
    app.platform.clock.setTime('2028-02-11T12:00');

    const preview = await previewFile(app, `copy of ${name}`, readImportFixture(name));

    expect(preview).toMatchObject({ records: [], duplicateCount: importedCount });
  });

  test('identical rows of one file all arrive', async () => {
    const app = await createTestApp();
    await importFile(app, 'a.csv', 'Title\nBins\nBins');
    expect(await readTitles(app)).toEqual(['Bins', 'Bins']);
  });

  test('a file can be imported again after an undo', async () => {
    const app = await createTestApp();
    const { runId } = await importFile(app, 'a.csv', buildCsv(2));
    await app.services.transfer.undoImport(runId);

    expect(await importFile(app, 'a.csv', buildCsv(2))).toMatchObject({ importedCount: 2 });
  });
});

describe('undo', () => {
  test('restores the library after a restart', async () => {
    const app = await createTestApp();
    await app.addVoiceCapture();
    const expected = await readLibrary(app);
    await importFile(app, 'takeout.zip', buildKeepZip());
    await app.restartApp();

    const [run] = await app.services.transfer.listRecentImports();
    await app.services.transfer.undoImport(run.id);

    expect(await readLibrary(app)).toEqual(expected);
  });

  test('keeps an edited item', async () => {
    const app = await createTestApp();
    const { runId } = await importFile(app, 'a.csv', buildCsv(3));
    await editItem(app, await findByTitle(app, 'Task 1'), { notes: 'mine' });

    expect(await app.services.transfer.undoImport(runId)).toEqual({
      removedCount: 2,
      keptCount: 1,
    });
    expect(await readTitles(app)).toEqual(['Task 1']);
  });

  test('keeps an item that a capture was added to', async () => {
    const app = await createTestApp();
    const { runId } = await importFile(app, 'a.csv', buildCsv(2));
    const { id } = await findByTitle(app, 'Task 1');
    await editItem(app, await app.addTextCapture('again'), { state: 'sorted', resultId: id });

    await app.services.transfer.undoImport(runId);

    expect(await readTitles(app)).toEqual(['Task 1', 'again']);
  });

  test('finishes at the next start after a kill', async () => {
    const app = await createTestApp();
    const { runId } = await importFile(app, 'a.csv', buildCsv(500));

    await killDuringPhase(app, 'undoing', () => app.services.transfer.undoImport(runId));

    expect(await readItems(app)).toEqual([]);
  });
});

describe('an import that does not finish', () => {
  test('leaves nothing when cancelled', async () => {
    const app = await createTestApp();
    interceptPhase(app, 'importing', app.services.transfer.cancelOperation);

    expect(await importFile(app, 'a.csv', buildCsv(1000))).toBeNull();
    expect(await readItems(app)).toEqual([]);
    expect(await app.services.transfer.listRecentImports()).toEqual([]);
  });

  test('leaves nothing when a write fails', async () => {
    const app = await createTestApp();
    vi.spyOn(app.platform.files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(importFile(app, 'takeout.zip', buildKeepZip())).rejects.toThrow('ENOSPC');
    expect(await readLibrary(app)).toEqual(EMPTY_LIBRARY);
  });

  test('is listed with its progress after a kill', async () => {
    const app = await createTestApp();
    await killDuringPhase(app, 'importing', () => importFile(app, 'a.csv', buildCsv(500)));

    expect(await app.services.transfer.listRecentImports()).toMatchObject([
      { importedCount: 50, totalCount: 500 },
    ]);
  });

  test('is completed by importing the file again', async () => {
    const app = await createTestApp();
    await killDuringPhase(app, 'importing', () => importFile(app, 'a.csv', buildCsv(500)));

    await importFile(app, 'a.csv', buildCsv(500));

    expect(await readTitles(app)).toEqual(buildCsv(500).split('\n').slice(1).sort());
  });

  test('leaves no recording when killed between its move and the commit', async () => {
    const app = await createTestApp();
    const { files } = app.platform;
    const { moveFile } = files;
    await new Promise((resolve) => {
      vi.spyOn(files, 'moveFile').mockImplementationOnce(async (...paths) => {
        await moveFile(...paths);
        resolve(blockNextCall(app.services.database, 'runTransaction'));
        throw new Error('Killed');
      });
      void importFile(app, 'takeout.zip', buildKeepZip());
    });
    expect(await listAudioFiles(app)).toHaveLength(1);

    await app.restartApp();

    expect(await readLibrary(app)).toEqual(EMPTY_LIBRARY);
  });
});
