import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildVerbatimInput } from '@/services/captures/captureConversion';
import { selectItems } from '@/services/items/itemRead.repository';
import { getTagMarker, getTitleScopeTerm, getTitleWordMarker } from '@/services/search/markers';
import { listFilesContaining, purgeItem } from '@/test/support/appActions';
import { createTestApp } from '@/test/support/testApp';
import { UserFacingError } from '@/utils/errors';

const WORDS = ['apple', 'brick', 'cloud', 'daisy', 'eagle'];

const OPERATIONS = {
  capture: ({ services }, _, text) =>
    services.intake.saveCapture({ kind: 'text', source: 'app', text }),
  edit({ services }, { id, type }, text) {
    if (type === 'capture') return services.captures.editCaptureText(id, text);
    if (type === 'task') return services.tasks.updateTask(id, { title: text });
    return services.memories.updateMemory(id, { body: text, tags: text.split(' ') });
  },
  sort: ({ services }, { id }, text) =>
    services.captures.convertCaptures([id], (capture) => [
      buildVerbatimInput(capture, 'memory'),
      { type: 'task', title: text },
    ]),
  convert: ({ services }, { id, type }) =>
    type === 'task'
      ? services.conversion.convertTaskToMemory(id)
      : services.conversion.convertMemoryToTask(id),
  trash: ({ services }, { id }) => services.trash.moveToTrash([id]),
  restore: ({ services }, { id }) => services.trash.restoreItems([id]),
  purge: ({ services }) => services.trash.emptyTrash(),
  undo: (app) => app.lastResult?.undo?.(),
};

function listAllItems(app) {
  return app.services.database.runRead(async (reader) => [
    ...(await selectItems(reader, 'capture', 'ORDER BY rowid')),
    ...(await selectItems(reader, 'task', 'ORDER BY rowid')),
    ...(await selectItems(reader, 'memory', 'ORDER BY rowid')),
  ]);
}

async function selectColumn(app, sql, parameters = []) {
  const rows = await app.services.database.runRead((reader) => reader.queryRows(sql, parameters));
  return rows.map((row) => Object.values(row)[0]).sort();
}

function buildExpectedDocument(item) {
  const title = item.text ?? item.title;
  const titleWords = WORDS.filter((word) => [title, item.tags].join().includes(word));
  return {
    id: expect.any(Number),
    item_id: item.id,
    item_type: item.type,
    index_table: item.deletedAt ? 'search_trash_index' : 'search_index',
    text_length: title.length + (item.notes ?? item.body ?? '').length,
    keyword: expect.toBeOneOf(titleWords),
  };
}

async function expectDocumentsToMatchItems(app, items) {
  const documents = await app.services.database.runRead((reader) =>
    reader.queryRows('SELECT * FROM search_documents ORDER BY item_id'),
  );
  const indexedItems = items
    .filter((item) => item.state !== 'sorted')
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  expect(documents).toEqual(indexedItems.map(buildExpectedDocument));
}

async function expectIndexToMatchTables(app) {
  const items = await listAllItems(app);
  await expectDocumentsToMatchItems(app, items);
  function containsWord(item, word) {
    const original = items.find((capture) => capture.id === item.captureId)?.text;
    return [item.text, item.title, item.notes, item.body, item.tags, original]
      .join()
      .includes(word);
  }
  const selectMatches = (table, word) =>
    selectColumn(
      app,
      `SELECT item_id FROM ${table}(?) LEFT JOIN search_documents ON id = ${table}.rowid`,
      [word],
    );

  for (const word of WORDS) {
    const matches = items.filter((item) => item.state !== 'sorted' && containsWord(item, word));
    const liveIds = matches.filter((item) => !item.deletedAt).map((item) => item.id);
    const trashedIds = matches.filter((item) => item.deletedAt).map((item) => item.id);
    expect(await selectMatches('search_index', word)).toEqual(liveIds.sort());
    expect(await selectMatches('search_trash_index', word)).toEqual(trashedIds.sort());
  }
  const listLiveIds = (predicate) =>
    items
      .filter((item) => item.state !== 'sorted' && !item.deletedAt && predicate(item))
      .map((item) => item.id)
      .sort();
  const [markedWord] = WORDS;
  expect(await selectMatches('search_index', getTitleScopeTerm([markedWord]))).toEqual(
    listLiveIds((item) => (item.text ?? item.title).toLowerCase() === markedWord),
  );
  expect(await selectMatches('search_index', getTitleWordMarker(markedWord))).toEqual(
    listLiveIds((item) => [item.text, item.title, item.tags].join().includes(markedWord)),
  );
  expect(await selectMatches('search_index', getTagMarker(markedWord))).toEqual(
    listLiveIds((item) => item.tags?.includes(markedWord)),
  );
  expect(await selectColumn(app, "SELECT term FROM search_terms WHERE term <> '#'")).toEqual(
    WORDS.filter((word) => items.some((item) => containsWord(item, word))),
  );
}

test('the index agrees with the tables after any edits, purges and restores', async () => {
  const step = fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    itemIndex: fc.nat(),
    words: fc.subarray(WORDS, { minLength: 1, maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 40 }), async (steps) => {
      const app = await createTestApp();
      for (const { operation, itemIndex, words } of steps) {
        const items = await listAllItems(app);
        const runOperation = items.length > 0 ? OPERATIONS[operation] : OPERATIONS.capture;
        try {
          app.lastResult = await runOperation(
            app,
            items[itemIndex % items.length],
            words.join(' '),
          );
        } catch (error) {
          if (!(error instanceof UserFacingError)) throw error;
        }
        await expectIndexToMatchTables(app);
      }
    }),
    { seed: 20270108, numRuns: 30 },
  );
});

test('a purged word is absent from the bytes of a database snapshot', async () => {
  const app = await createTestApp();
  await app.addMemory('kept');
  // A text of this length is sampled, so its words are in `search_term_counts` too.
  const { id } = await app.addMemory('tall xylophonist');
  await app.services.trash.moveToTrash([id]);
  await app.services.trash.emptyTrash();
  await app.services.processPendingWork();

  await app.services.database.runExclusive((connection) => connection.copyToFile('snapshot.db'));
  expect(readFileSync(join(app.rootDirectory, 'snapshot.db')).includes('phonist')).toBe(false);
});

// FTS5 omits the start that a term shares with the term before it.
test.each([
  ['title', getTitleScopeTerm(['$', '987', '654']).slice(-5)],
  ['price', '987654'],
])('no file holds the %s marker of a purged item', async (_, markerSuffix) => {
  const app = await createTestApp();
  await app.addMemory('kept');
  const { id } = await app.addMemory('$987,654');
  expect(listFilesContaining(app, markerSuffix)).not.toEqual([]);

  await purgeItem(app, id);
  await app.services.processPendingWork();

  expect(listFilesContaining(app, markerSuffix)).toEqual([]);
});

test.each(['0001', '2569', '9998'])(
  'items from adjacent seconds of the year %s are all indexed',
  async (year) => {
    const app = await createTestApp();
    for (const second of ['01', '01', '00']) {
      await app.addMemory('apple', { createdAt: `${year}-01-01T00:00:${second}.000Z` });
    }
    expect((await app.services.search.searchItems('apple')).results).toHaveLength(3);
  },
);
