import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect, test } from 'vitest';

import { selectItems } from '@/services/items/itemRead.repository';
import { ITEM_TYPES } from '@/services/items/itemTables';
import { insertItems } from '@/services/items/itemWrite.repository';
import { runReindexBatch } from '@/services/search/reindex.repository';
import { INDEX_TABLES } from '@/services/search/search.repository';
import { readArchivedDatabase, restoreFile, saveArchive } from '@/test/services/backup/support';
import { listFilesContaining, purgeItem, runBackgroundTask } from '@/test/support/appActions';
import { mockBatchDuration } from '@/test/support/batchDuration';
import { readLibrary } from '@/test/support/libraryState';
import { interceptMethods } from '@/test/support/methodInterception';
import { MAIN_DATABASE_PATH } from '@/test/support/nodeDatabaseDriver';
import { createTestApp } from '@/test/support/testApp';

import { queryRows, searchTitles, searchTrashTitles } from './support';

/** Written by release 1.2.0, with that release's tokenizer. It spans several batches. */
const ARCHIVE_PATH = join(__dirname, '../../fixtures/backup-schema-11.zip');

/** The same in the old and the new folding of the only word of the item with id `secret`. */
const SECRET_LETTERS = 'دمخف';

/** The first start after the upgrade, before any worker has run. */
function openVersion11Database() {
  return createTestApp({
    configurePlatform(_, rootDirectory) {
      const databasePath = join(rootDirectory, MAIN_DATABASE_PATH);
      mkdirSync(dirname(databasePath), { recursive: true });
      writeFileSync(databasePath, readArchivedDatabase(ARCHIVE_PATH));
    },
  });
}

async function createReindexedApp() {
  const app = await openVersion11Database();
  await app.services.processPendingWork();
  return app;
}

/** The vocabulary, and the item, column and offset of every occurrence of a term. */
async function readIndexContent(app) {
  const content = { terms: await queryRows(app, 'SELECT term FROM search_terms ORDER BY term') };
  for (const table of INDEX_TABLES) {
    await app.services.database.runAutocommit((writer) =>
      writer.executeScript(
        `CREATE VIRTUAL TABLE temp.${table}_instances USING fts5vocab (main, ${table}, instance)`,
      ),
    );
    content[table] = await queryRows(
      app,
      `SELECT item_id, col, offset, term FROM ${table}_instances
       LEFT JOIN search_documents ON id = doc ORDER BY item_id, col, offset`,
    );
  }
  return content;
}

async function expectIndexToEqualNewIndex(app) {
  const items = await app.services.database.runRead((reader) =>
    Promise.all(ITEM_TYPES.map((type) => selectItems(reader, type, ''))),
  );
  const newApp = await createTestApp();
  await newApp.services.database.runTransaction((writer) => insertItems(writer, items.flat()));
  expect(await readIndexContent(app)).toEqual(await readIndexContent(newApp));
}

test.each([
  ['こーひー', 'コーヒーを買う'],
  ['zahnarzt', 'Zahn\u00ADarzt'],
  ['309', 'room ๓๐๙'],
  ['4417', 'gate ٤٤١٧'],
  ['5678', 'Task with notes'],
  ['ばなな', 'Task with a step'],
  ['#مدرسه', 'Task with a tag'],
  ['دكتر', 'Task with an original'],
  ['たくしー', 'Task with a merged capture'],
  ['مرحبا', 'مـــرحبا'],
  ['ﾐﾙｸ', 'Memory with a body'],
  ['#ねこ', 'Memory with a tag'],
  ['ほてる', 'Memory with an original'],
])('"%s" finds "%s" in a version 11 database', async (query, expectedTitle) => {
  expect(await searchTitles(await createReindexedApp(), query)).toEqual([expectedTitle]);
});

test('a trashed item of a version 11 database is found in Trash', async () => {
  expect(await searchTrashTitles(await createReindexedApp(), 'パスポート')).toEqual(['ﾊﾟｽﾎﾟｰﾄ']);
});

test('the upgraded index equals a new index of the same items', async () => {
  await expectIndexToEqualNewIndex(await createReindexedApp());
});

test('reindexing changes no item', async () => {
  const expectedLibrary = await readLibrary(await openVersion11Database());
  expect(await readLibrary(await createReindexedApp())).toEqual(expectedLibrary);
});

test('a term keeps its count, whether or not its folding changed', async () => {
  const rows = await queryRows(
    await createReindexedApp(),
    'SELECT * FROM search_term_counts WHERE sample_count > 10 ORDER BY term',
  );
  expect(rows).toEqual(['بخر', 'جديد', 'كتاب'].map((term) => ({ term, sample_count: 60 })));
});

test('a restored version 11 backup is reindexed without a restart', async () => {
  const app = await createTestApp();
  await restoreFile(app, ARCHIVE_PATH);
  await expect.poll(() => searchTitles(app, 'こーひー')).toEqual(['コーヒーを買う']);
});

test('no file holds the words of an item purged from a restored version 11 backup', async () => {
  const app = await createTestApp();
  await restoreFile(app, ARCHIVE_PATH);
  expect(listFilesContaining(app, SECRET_LETTERS)).toContain(MAIN_DATABASE_PATH);

  await purgeItem(app, 'secret');
  await app.services.processPendingWork();

  expect(listFilesContaining(app, SECRET_LETTERS)).toEqual([]);
});

test('a backup made before the reindex holds no word of a purged item', async () => {
  const app = await openVersion11Database();
  await purgeItem(app, 'secret');

  expect(readArchivedDatabase(await saveArchive(app)).includes(SECRET_LETTERS)).toBe(false);
});

test('reindexing in the smallest batches gives the same index', async () => {
  mockBatchDuration(1000);
  await expectIndexToEqualNewIndex(await createReindexedApp());
});

test('a change event follows the last batch', async () => {
  const app = await openVersion11Database();
  let titles;
  app.services.database.addChangeListener(() => {
    titles = searchTitles(app, 'こーひー');
  });
  await app.services.processPendingWork();
  expect(await titles).toEqual(['コーヒーを買う']);
});

test('reindexing completes after an interruption at each of its statements', async () => {
  const app = await openVersion11Database();
  const interruption = new Error('The statement limit is reached');
  function runLimitedBatch(statementLimit) {
    let statementCount = 0;
    return app.services.database.runTransaction((writer) =>
      runReindexBatch(
        interceptMethods(writer, async ({ invokeMethod, parameters }) => {
          const result = await invokeMethod(...parameters);
          statementCount += 1;
          if (statementCount === statementLimit) throw interruption;
          return result;
        }),
      ),
    );
  }

  let statementLimit = 1;
  let hasPendingWork = true;
  while (hasPendingWork) {
    try {
      hasPendingWork = await runLimitedBatch(statementLimit);
      statementLimit = 1;
    } catch (error) {
      expect(error).toBe(interruption);
      statementLimit += 1;
    }
  }

  await expectIndexToEqualNewIndex(app);
});

/** Before the first batch, inside each step, and after the last batch. */
const BATCH_COUNTS = [0, 1, 4, 14, 15, 16];

async function createPartlyReindexedApp(batchCount) {
  const app = await openVersion11Database();
  for (let index = 0; index < batchCount; index++) {
    await app.services.database.runTransaction(runReindexBatch);
  }
  return app;
}

test.each(BATCH_COUNTS)(
  'the index agrees with items that change after %i batches, before a restart',
  async (batchCount) => {
    const app = await createPartlyReindexedApp(batchCount);
    await app.services.captures.editCaptureText('inbox', 'ビール');
    await app.services.trash.restoreItems(['trashed']);
    await purgeItem(app, 'hyphenated');
    await app.addTextCapture('کتاب');

    await app.restartApp();

    await expectIndexToEqualNewIndex(app);
  },
);

test.each(BATCH_COUNTS)(
  'no file holds the words of an item that is purged after %i batches',
  async (batchCount) => {
    const app = await createPartlyReindexedApp(batchCount);
    // Release 1.2.0 wrote snapshots, unlike its live database, without `secure_delete`.
    await app.services.database.runExclusive((connection) => connection.executeScript('VACUUM'));
    expect(listFilesContaining(app, SECRET_LETTERS)).not.toEqual([]);

    await purgeItem(app, 'secret');
    await app.services.processPendingWork();

    expect(listFilesContaining(app, SECRET_LETTERS)).toEqual([]);
  },
);

test('the periodic task erases a purged item from a snapshot that 1.2.0 restored', async () => {
  const app = await createReindexedApp();
  await purgeItem(app, 'secret');

  await runBackgroundTask(app);

  expect(listFilesContaining(app, SECRET_LETTERS)).toEqual([]);
});

test('a new install has nothing to reindex', async () => {
  expect(await queryRows(await createTestApp(), 'SELECT * FROM search_reindex_steps')).toEqual([]);
});
