import { join } from 'node:path';

import { expect, test } from 'vitest';

import { findLatestRequestId } from '@/services/search/compaction.repository';
import { findPendingStep, runReindexBatch } from '@/services/search/reindex.repository';
import { restoreFile, saveArchive } from '@/test/services/backup/support';
import { buildOlderDatabaseScript } from '@/test/support/olderSchema';
import { createTestApp } from '@/test/support/testApp';

import { queryRows, searchTitles, searchTrashTitles } from './support';

const TIMES = "'2026-01-01T00:00:00.000Z', '2026-01-01T00:00:00.000Z'";

const VERSION_9_DATABASE = buildOlderDatabaseScript(
  9,
  `INSERT INTO captures (id, created_at, updated_at, source, kind, hint, state, suggestion_rejected,
    time_zone, utc_offset_min, audio_levels, text)
  VALUES ('c', ${TIMES}, 'app', 'text', 'none', 'inbox', 0, 'UTC', 0, '[]', 'gate 884417');
  INSERT INTO tasks (id, created_at, updated_at, repeat_from_done, title, tags, steps, notes)
  VALUES ('t', ${TIMES}, 0, 'phone dentist', '[]', '[{"id":"s","text":"dial","done":false}]', 'soon');
  INSERT INTO memories (id, created_at, updated_at, deleted_at, title, tags, body)
  VALUES ('m', ${TIMES}, '2027-01-07T00:00:00.000Z', 'locker', '[]', 'downstairs');

  INSERT INTO search_documents VALUES (1, 'c'), (2, 't'), (3, 'm');
  INSERT INTO search_index (rowid, title, body, scope)
  VALUES (1, 'gate 884417', '', '_capture'), (2, 'phone dentist', 'soon dial', '_task');
  INSERT INTO search_trash_index (rowid, title, body, scope)
  VALUES (3, 'locker', 'downstairs', '_memory');
  INSERT INTO search_terms (term)
  VALUES ('gate'), ('884417'), ('phone'), ('dentist'), ('soon'), ('dial'), ('locker'), ('downstairs');`,
);

/** Created in the same second, oldest first. */
const VERSION_13_TITLES = ['call mum', 'call mum 6pm', 'call mum back'];

/** `titles` are lower-case words, so that each is its own index text. */
const buildDatabaseScript = (version, titles) =>
  buildOlderDatabaseScript(
    version,
    `INSERT INTO memories (id, created_at, updated_at, title, tags, body)
  SELECT 'm' || key, ${TIMES}, value, '[]', ''
  FROM json_each('${JSON.stringify(titles)}');
  INSERT INTO search_input
  SELECT id, 'memory', 'search_index', length(title), unixepoch(created_at) << 20,
    (unixepoch(created_at) << 20) + 9, title, '', '', '_memory', 0,
    '["' || replace(title, ' ', '","') || '"]', '[]'
  FROM memories ORDER BY id;`,
  );

const VERSION_13_DATABASE = buildDatabaseScript(13, VERSION_13_TITLES);

function createUpgradedApp(script = VERSION_9_DATABASE) {
  return createTestApp({
    async configurePlatform(platform) {
      const connection = await platform.databaseDriver.openMainDatabase();
      await connection.executeScript(script);
      await connection.close();
    },
  });
}

test('the documents of a version 9 database get their ranking fields', async () => {
  const rows = await queryRows(await createUpgradedApp(), 'SELECT * FROM search_documents');
  expect(rows.map(Object.values)).toEqual([
    [1, 'c', 'capture', 'search_index', 11, null],
    [2, 't', 'task', 'search_index', 22, 'dentist'],
    [3, 'm', 'memory', 'search_trash_index', 16, 'locker'],
  ]);
});

test.each([
  ['gaet', {}, 'gate 884417'],
  ['dentsit', { type: 'task' }, 'phone dentist'],
])('"%s" finds an item of a version 9 database', async (query, options, expectedTitle) => {
  expect(await searchTitles(await createUpgradedApp(), query, options)).toEqual([expectedTitle]);
});

test('a trashed item of a version 9 database is found in Trash', async () => {
  expect(await searchTrashTitles(await createUpgradedApp(), 'stairs')).toEqual(['locker']);
});

test('an edit removes the old words of an item of a version 9 database', async () => {
  const app = await createUpgradedApp();
  await app.services.tasks.updateTask('t', { title: 'phone plumber' });
  expect(await searchTitles(app, 'dentist')).toEqual([]);
});

test('the items of a version 13 database are found before the reindex', async () => {
  const app = await createUpgradedApp(VERSION_13_DATABASE);
  expect(await searchTitles(app, 'call mum')).toEqual(VERSION_13_TITLES.toReversed());
});

test('a whole title of a version 13 database is first after the reindex', async () => {
  const app = await createUpgradedApp(VERSION_13_DATABASE);
  await app.services.processPendingWork();
  expect((await searchTitles(app, 'call mum'))[0]).toBe('call mum');
});

test('another form of a time in a version 13 database is found after the reindex', async () => {
  const app = await createUpgradedApp(VERSION_13_DATABASE);
  await app.services.processPendingWork();
  expect(await searchTitles(app, '18:00')).toEqual(['call mum 6pm']);
});

test('the reindex keeps the order of items from the same second', async () => {
  const app = await createUpgradedApp(VERSION_13_DATABASE);
  await app.services.processPendingWork();
  expect(await searchTitles(app, 'mum')).toEqual(VERSION_13_TITLES.toReversed());
});

test('the reindex of a version 13 database queues compaction', async () => {
  const { database } = (await createUpgradedApp(VERSION_13_DATABASE)).services;
  while (await database.runRead(findPendingStep)) await database.runTransaction(runReindexBatch);
  expect(await database.runRead(findLatestRequestId)).not.toBeNull();
});

test('a backup of a version 13 index is reindexed after its restore', async () => {
  const archivePath = await saveArchive(await createUpgradedApp(VERSION_13_DATABASE));
  const app = await createTestApp();
  await restoreFile(app, archivePath);
  await expect.poll(async () => (await searchTitles(app, 'call mum'))[0]).toBe('call mum');
});

test('the end of a long title of a version 14 database ranks lower after the reindex', async () => {
  const titles = ['gate code', `${'filler '.repeat(20)}gate`];
  const app = await createUpgradedApp(buildDatabaseScript(14, titles));
  expect(await searchTitles(app, 'gate')).toEqual(titles.toReversed());

  await app.services.processPendingWork();

  expect(await searchTitles(app, 'gate')).toEqual(titles);
});

test('a tag of a version 16 database is found as a word before the reindex', async () => {
  const app = await createUpgradedApp(buildDatabaseScript(16, ['paint # garden']));
  expect(await searchTitles(app, '#garden')).toEqual(['paint # garden']);
});

test('a tag of a version 16 database excludes its word after the reindex', async () => {
  const app = await createUpgradedApp(buildDatabaseScript(16, ['paint # garden', 'garden hose']));
  await app.services.processPendingWork();
  expect(await searchTitles(app, '#garden')).toEqual(['paint # garden']);
});

test('every task and memory of the version 1 backup is found by its title', async () => {
  const app = await createTestApp();
  await restoreFile(app, join(__dirname, '../../fixtures/backup-v1.zip'));
  const rows = await queryRows(
    app,
    'SELECT title, deleted_at FROM tasks UNION ALL SELECT title, deleted_at FROM memories',
  );

  expect(rows.length).toBeGreaterThan(0);
  for (const row of rows) {
    const findTitles = row.deleted_at === null ? searchTitles : searchTrashTitles;
    expect(await findTitles(app, row.title)).toContain(row.title);
  }
});
