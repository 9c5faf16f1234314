import { statSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test, vi } from 'vitest';

import { getAudioFilePath } from '@/services/audio/audioFiles';
import { OPERATION_HOLDER } from '@/services/audio/audioHolds.repository';
import {
  HOLD_BATCH_SIZE,
  holdOperationAudio,
  releaseHolderAudio,
} from '@/services/backup/audioHolding';
import { purgeItem } from '@/test/support/appActions';
import { listAudioFiles, readLibrary, readTitles } from '@/test/support/libraryState';
import { interceptMethods } from '@/test/support/methodInterception';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { restoreFile, saveArchive } from './support';

/** `onCopy` runs when a copy of the database is written, before `copyToFile` resolves. */
async function createAppWithCopyHook() {
  const onCopy = vi.fn();
  const app = await createTestApp({
    configurePlatform(platform) {
      platform.databaseDriver = interceptMethods(platform.databaseDriver, async (call) => {
        const result = await call.invokeMethod(...call.parameters);
        if (call.methodName === 'copyToFile') await onCopy();
        return result;
      });
    },
  });
  return { app, onCopy };
}

/** Resolves at the commit. The purge itself resolves only after the copy. */
async function startPurge(app: TestApp, captureId: string) {
  void purgeItem(app, captureId);
  await expect.poll(() => app.services.captures.getCapture(captureId)).toBeNull();
}

const restoreEmptyArchive = async (app: TestApp) =>
  restoreFile(app, await saveArchive(await createTestApp()));

describe("during a backup's snapshot", () => {
  test('a save completes', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    onCopy.mockImplementationOnce(() => app.addTextCapture('milk'));

    await saveArchive(app);

    expect(await readTitles(app)).toEqual(['milk']);
  });

  test('a draft is stored', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    onCopy.mockImplementationOnce(() =>
      app.services.drafts.saveDraft({ id: 'draft', kind: 'text', source: 'app', text: 'Typing' }),
    );

    await saveArchive(app);
    await app.restartApp();

    expect(await readTitles(app)).toEqual(['Typing']);
  });

  test('a purged recording is archived with its row, and deleted afterwards', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    const capture = await app.addVoiceCapture();
    const expectedLibrary = await readLibrary(app);
    onCopy.mockImplementationOnce(() => startPurge(app, capture.id));
    const otherApp = await createTestApp();

    await restoreFile(otherApp, await saveArchive(app));

    expect(await readLibrary(otherApp)).toEqual(expectedLibrary);
    expect(await listAudioFiles(app)).toEqual([]);
  });
});

describe("during a restore's safety copy", () => {
  test('a saved recording survives the restore and its undo', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    onCopy.mockImplementationOnce(() => app.addVoiceCapture());

    await restoreEmptyArchive(app);
    await app.services.backup.undoRestore();

    expect(await readTitles(app)).toEqual(['Voice note, 0:42']);
    expect(await listAudioFiles(app)).toHaveLength(1);
  });

  test('a save does not cause a second copy', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    onCopy.mockImplementationOnce(() => app.addTextCapture('milk'));

    await restoreEmptyArchive(app);

    expect(onCopy).toHaveBeenCalledOnce();
  });

  test('an edit comes back with the undo', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    const { id } = await app.addMemory('Gate');
    onCopy.mockImplementationOnce(() =>
      app.services.memories.updateMemory(id, { title: 'Gate 4417' }),
    );

    await restoreEmptyArchive(app);
    await app.services.backup.undoRestore();

    expect(await readTitles(app)).toEqual(['Gate 4417']);
  });

  test('a save completes during the copy that an edit causes', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    const { id } = await app.addMemory('Gate');
    onCopy
      .mockImplementationOnce(() => app.services.memories.updateMemory(id, { title: 'Gate 44' }))
      .mockImplementationOnce(() => app.addTextCapture('milk'));

    await restoreEmptyArchive(app);

    expect(await readTitles(app)).toEqual(['Gate 44', 'milk']);
  });

  test('an edit during the second copy comes back with the undo', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    const { id } = await app.addMemory('Gate');
    onCopy
      .mockImplementationOnce(() => app.services.memories.updateMemory(id, { title: 'Gate 44' }))
      .mockImplementationOnce(() => app.services.memories.updateMemory(id, { title: 'Gate 4417' }));

    await restoreEmptyArchive(app);
    await app.services.backup.undoRestore();

    expect(await readTitles(app)).toEqual(['Gate 4417']);
  });

  test('a purged item does not come back with the undo', async () => {
    const { app, onCopy } = await createAppWithCopyHook();
    const capture = await app.addVoiceCapture();
    onCopy.mockImplementationOnce(() => startPurge(app, capture.id));

    await restoreEmptyArchive(app);
    await app.services.backup.undoRestore();

    expect(await readTitles(app)).toEqual([]);
  });
});

test('a restore checkpoints the replacement into the database file', async () => {
  const source = await createTestApp();
  await source.addMemory('Long', { body: 'word '.repeat(15_000) });
  const app = await createTestApp();

  await restoreFile(app, await saveArchive(source));

  const [{ sizeBytes }] = await app.services.database.runRead((reader) =>
    reader.queryRows(
      'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count, pragma_page_size',
    ),
  );
  expect(statSync(join(app.rootDirectory, MAIN_DATABASE_PATH)).size).toBe(sizeBytes);
});

test('automatic checkpoints are on after a restore', async () => {
  const app = await createTestApp();

  await restoreEmptyArchive(app);

  const rows = await app.services.database.runRead((reader) =>
    reader.queryRows('PRAGMA wal_autocheckpoint'),
  );
  expect(rows).toEqual([{ wal_autocheckpoint: 1000 }]);
});

test('releasing more than one batch of holds deletes every unreferenced file', async () => {
  const app = await createTestApp();
  const audioPaths = Array.from({ length: HOLD_BATCH_SIZE + 1 }, (_, index) => `${index}.m4a`);
  await holdOperationAudio(app.services, audioPaths);
  for (const path of audioPaths) await app.platform.files.writeText(getAudioFilePath(path), '');

  await releaseHolderAudio(app.services, OPERATION_HOLDER);

  expect(await listAudioFiles(app)).toEqual([]);
});
