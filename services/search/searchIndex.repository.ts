import { buildValuesClause, MAX_ROWS_PER_STATEMENT } from '@/services/database/valuesClause';
import {
  findItems,
  findItemsByCaptureIds,
  findOriginalCaptures,
} from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { Item, ItemChange } from '@/types/items';
import { splitIntoBatches } from '@/utils/batches';
import { getCaptureText, getSourceCaptureId, groupCapturesByItem } from '@/utils/items';
import { joinParagraphs } from '@/utils/text';

import { INDEX_TABLES } from './search.repository';
import { getFullText } from './searchableText';
import {
  buildSearchDocument,
  getItemIndexTable,
  SEARCH_INPUT_COLUMNS,
  type SearchDocument,
} from './searchDocument';
import { extractTerms } from './tokenizer';

/** A sorted capture has no document: its text is the `original` column of its items. */
function isIndexed(item: Item): boolean {
  return item.type !== 'capture' || item.state !== 'sorted';
}

function hasTextChanged({ previous, current }: ItemChange): boolean {
  return !previous || !current || getFullText(previous) !== getFullText(current);
}

function needsReindexing(change: ItemChange): boolean {
  const { previous, current } = change;
  if (!previous || !current) return true;
  return (
    hasTextChanged(change) ||
    isIndexed(previous) !== isIndexed(current) ||
    previous.type !== current.type ||
    getItemIndexTable(previous) !== getItemIndexTable(current) ||
    getSourceCaptureId(previous) !== getSourceCaptureId(current)
  );
}

/** The text of each item's original captures, keyed by item id. */
export async function loadOriginalTexts(
  reader: SqlExecutor,
  items: Item[],
): Promise<Map<string, string>> {
  const captures = await findOriginalCaptures(reader, items);
  const texts = new Map<string, string>();
  for (const [itemId, itemCaptures] of groupCapturesByItem(items, captures)) {
    texts.set(itemId, joinParagraphs(itemCaptures.map(getCaptureText)));
  }
  return texts;
}

/** Items whose `original` column holds the text of a sorted capture in `changedItems`. */
async function findDependentItems(reader: SqlExecutor, changedItems: Item[]): Promise<Item[]> {
  const captures = changedItems
    .filter((item) => item.type === 'capture')
    .filter((capture) => !isIndexed(capture));
  if (captures.length === 0) return [];
  const createdItems = await findItemsByCaptureIds(
    reader,
    captures.map((capture) => capture.id),
  );
  const resultIds = captures.flatMap((capture) => capture.resultId ?? []);
  return findItems(reader, [...createdItems.map((item) => item.id), ...resultIds]);
}

async function buildDocuments(
  reader: SqlExecutor,
  items: Item[],
  reindexedIds: ReadonlySet<string>,
): Promise<SearchDocument[]> {
  const originalTexts = await loadOriginalTexts(reader, items);
  return items.map((item) =>
    buildSearchDocument(item, originalTexts.get(item.id) ?? '', !reindexedIds.has(item.id)),
  );
}

async function insertDocuments(writer: SqlExecutor, documents: SearchDocument[]): Promise<void> {
  // FTS5 flushes its write buffer whenever a rowid is lower than the one before it.
  documents.sort((a, b) => a.min_id - b.min_id);
  for (const batch of splitIntoBatches(documents, MAX_ROWS_PER_STATEMENT)) {
    await writer.runStatement(
      `INSERT INTO search_input ${buildValuesClause(batch.length, SEARCH_INPUT_COLUMNS.length)}`,
      batch.flatMap((document) => SEARCH_INPUT_COLUMNS.map((column) => document[column])),
    );
  }
}

async function deleteDocuments(writer: SqlExecutor, items: Item[]): Promise<void> {
  if (items.length === 0) return;
  const source = 'search_documents WHERE item_id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(items.map((item) => item.id))];
  for (const table of new Set(items.map(getItemIndexTable))) {
    await writer.runStatement(
      `DELETE FROM ${table} WHERE rowid IN (SELECT id FROM ${source} AND index_table = '${table}')`,
      parameters,
    );
  }
  await writer.runStatement(`DELETE FROM ${source}`, parameters);
}

/** Replaces the documents of `items` under the same ids, which order the items of one second. */
export async function reindexItems(
  writer: SqlExecutor,
  items: Item[],
  documentIdsByItemId: ReadonlyMap<string, number>,
): Promise<void> {
  const documents = await buildDocuments(writer, items, new Set(documentIdsByItemId.keys()));
  await deleteDocuments(writer, items);
  await insertDocuments(
    writer,
    documents.map((document) => {
      const id = documentIdsByItemId.get(document.item_id);
      return id === undefined ? document : { ...document, min_id: id, max_id: id };
    }),
  );
}

function listRemovedTerms(changes: ItemChange[]): string[] {
  return changes.flatMap(({ previous, current }) => {
    if (!previous) return [];
    const currentTerms = new Set(current ? extractTerms(getFullText(current)) : []);
    return extractTerms(getFullText(previous)).filter((term) => !currentTerms.has(term));
  });
}

/** Deletes those of `terms` that are in no document, and resolves to their number. */
export async function deleteUnusedTerms(writer: SqlExecutor, terms: string[]): Promise<number> {
  if (terms.length === 0) return 0;
  const isUnusedConditions = INDEX_TABLES.map(
    (table) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE ${table} MATCH '"' || term || '"')`,
  );
  return writer.runStatement(
    `DELETE FROM search_terms WHERE term IN (SELECT value FROM json_each(?))
     AND ${isUnusedConditions.join(' AND ')}`,
    [JSON.stringify([...new Set(terms)])],
  );
}

/** Must run after the item rows are written. */
export async function updateSearchIndex(
  writer: SqlExecutor,
  allChanges: ItemChange[],
): Promise<void> {
  const changes = allChanges.filter(needsReindexing);
  if (changes.length === 0) return;
  const textChanges = changes.filter(hasTextChanged);
  const previousItems = changes.flatMap((change) => change.previous ?? []);
  const currentItems = changes.flatMap((change) => change.current ?? []);

  const currentIds = new Set(currentItems.map((item) => item.id));
  const dependentItems = (
    await findDependentItems(writer, [...previousItems, ...currentItems])
  ).filter((item) => !currentIds.has(item.id));

  const staleItems = [...previousItems, ...dependentItems];
  const staleIds = new Set(staleItems.map((item) => item.id));
  const indexedItems = [...currentItems.filter(isIndexed), ...dependentItems];
  await deleteDocuments(writer, staleItems);
  await insertDocuments(writer, await buildDocuments(writer, indexedItems, staleIds));
  await deleteUnusedTerms(writer, listRemovedTerms(textChanges));
}

/** About 250 kB of leaf pages. */
const MERGE_PAGE_COUNT = 256;

/** Rewrites part of each FTS5 index without deleted entries. Resolves to false when finished. */
export async function mergeIndexSegments(
  writer: SqlExecutor,
  startsFullMerge: boolean,
): Promise<boolean> {
  const countChanges = async (): Promise<number> =>
    (await writer.queryRows<{ total: number }>('SELECT total_changes() AS total'))[0]?.total ?? 0;

  let hasMerged = false;
  for (const table of [...INDEX_TABLES, 'search_term_trigrams']) {
    const changesBefore = await countChanges();
    // A negative page count starts a merge of all segments. A positive one continues it, or
    // else merges segments of similar size.
    const pageCount = startsFullMerge ? -MERGE_PAGE_COUNT : MERGE_PAGE_COUNT;
    await writer.runStatement(
      `INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${pageCount})`,
    );
    // FTS5 documents a difference of 2 or more as "work was performed".
    if ((await countChanges()) - changesBefore >= 2) hasMerged = true;
  }
  return hasMerged;
}

/** Bounds the rewriting while saves keep adding segments, as in an import. */
const MAX_FULL_MERGE_COUNT = 4;

/**
 * Repeats the full merge until it has no work, and resolves to false if it still has. One merge can
 * leave deleted entries: FTS5 resumes an unfinished merge, whose output can predate the deletion,
 * and suspends a merge when a few new segments arrive.
 */
export async function mergeAllSegments(
  runMergeStep: (startsFullMerge: boolean) => Promise<boolean>,
): Promise<boolean> {
  for (let mergeCount = 0; mergeCount < MAX_FULL_MERGE_COUNT; mergeCount += 1) {
    let hasMerged = await runMergeStep(true);
    if (!hasMerged) return true;
    while (hasMerged) hasMerged = await runMergeStep(false);
  }
  return false;
}
