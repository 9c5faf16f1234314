import { expect, test } from 'vitest';

import { findLatestRequestId } from '@/services/search/compaction.repository';
import { createSearchCompactionWorker } from '@/services/search/search.worker';
import { mergeIndexSegments } from '@/services/search/searchIndex.repository';
import { readArchivedDatabase, saveArchive } from '@/test/services/backup/support';
import { listFilesContaining, purgeItem } from '@/test/support/appActions';
import { createTestApp } from '@/test/support/testApp';
import { yieldToEventLoop } from '@/utils/concurrency';

// FTS5 merges terms in order: the marker in the first step, and the word in the last.
const SECRET_TITLE = '$987,654 xylophonist';
const MARKER_SUFFIX = '987654_00';
const WORD_SUFFIX = 'phonist';

/** The index is one segment, whose merge takes several steps. */
async function createAppWithSecret() {
  const app = await createTestApp();
  const body = 'a b c d e f g h i j '.repeat(4000);
  for (let index = 0; index < 15; index++) await app.addMemory('kept', { body });
  const { id } = await app.addMemory(SECRET_TITLE);
  await app.services.database.runTransaction((writer) =>
    writer.runStatement("INSERT INTO search_index (search_index) VALUES ('optimize')"),
  );
  return { app, secretId: id };
}

async function purgeSecretDuringMerge() {
  const { app, secretId } = await createAppWithSecret();
  await app.addMemory('second segment');
  await app.services.database.runTransaction((writer) => mergeIndexSegments(writer, true));
  await purgeItem(app, secretId);
  expect(listFilesContaining(app, MARKER_SUFFIX)).not.toEqual([]);
  return app;
}

/** Saves an item after each merge step, up to `maxSaveCount` times. */
async function compactWhileSaving(app, maxSaveCount) {
  let isFinished = false;
  const worker = createSearchCompactionWorker({ ...app.services, platform: app.platform });
  const compaction = worker.processPendingWork().finally(() => (isFinished = true));
  for (let saveCount = 0; saveCount < maxSaveCount && !isFinished; saveCount++) {
    await yieldToEventLoop();
    await app.addMemory('saved meanwhile');
  }
  await compaction;
}

test('no file holds an item that was purged during a merge, after a restart', async () => {
  const app = await purgeSecretDuringMerge();
  await app.restartApp();
  expect(listFilesContaining(app, MARKER_SUFFIX)).toEqual([]);
});

test('a backup does not hold an item that was purged during a merge', async () => {
  const archivePath = await saveArchive(await purgeSecretDuringMerge());
  expect(readArchivedDatabase(archivePath).includes(MARKER_SUFFIX)).toBe(false);
});

test('no file holds a purged item after saves during its compaction', async () => {
  const { app, secretId } = await createAppWithSecret();
  await purgeItem(app, secretId);
  await compactWhileSaving(app, 2);
  expect(listFilesContaining(app, WORD_SUFFIX)).toEqual([]);
});

test('compaction stops and stays queued while saves keep arriving', async () => {
  const { app, secretId } = await createAppWithSecret();
  await purgeItem(app, secretId);
  await compactWhileSaving(app, Infinity);
  expect(await app.services.database.runRead(findLatestRequestId)).not.toBeNull();
});
