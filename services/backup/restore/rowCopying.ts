import { isSortable } from '@/services/captures/captureConversion';
import type { Transaction } from '@/services/database/database';
import {
  findItem,
  findItems,
  findItemsByCaptureIds,
  findItemsOfType,
  requireItem,
} from '@/services/items/itemRead.repository';
import { applyItemChanges, insertItems } from '@/services/items/itemWrite.repository';
import { getFullText, getSearchableText } from '@/services/search/searchableText';
import {
  findProposal,
  selectEditedCaptureIds,
  upsertProposal,
} from '@/services/sorting/proposal.repository';
import { finishSortJob } from '@/services/sorting/sortTransitions';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { Item } from '@/types/items';
import type { Proposal } from '@/types/sorting';
import { getSourceCaptureId } from '@/utils/items';

import { copyRestoredMark, deleteRestoredMarks } from './safetyCopy.repository';

/** Copies rows between two databases of the same schema. `clauses` follows the table name. */
export async function copyRows(
  source: SqlExecutor,
  destination: SqlExecutor,
  tableName: string,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<void> {
  const rows = await source.queryRows<object>(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  if (!rows[0]) return;
  const columnNames = Object.keys(rows[0]);
  await destination.runStatement(
    `INSERT OR REPLACE INTO ${tableName} (${columnNames.join(', ')})
     SELECT ${columnNames.map((name) => `value ->> '${name}'`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** A sorted capture is visible only through its result, so without one it returns to the Inbox. */
function unsortCapturesWithoutResult(items: Item[]): Item[] {
  const itemIds = new Set<string | null>(items.map((item) => item.id));
  const sourceCaptureIds = new Set(items.map(getSourceCaptureId));
  return items.map((item) => {
    if (item.type !== 'capture' || item.state !== 'sorted') return item;
    const hasResult = sourceCaptureIds.has(item.id) || itemIds.has(item.resultId);
    return hasResult ? item : { ...item, state: 'inbox', resultId: null };
  });
}

/** True when `replacement` lacks part of the text of `item`. */
function isTextLost(item: Item, replacement: Item): boolean {
  const replacementText = getFullText(replacement);
  return Object.values(getSearchableText(item)).some((text) => !replacementText.includes(text));
}

function listProposalTexts({ items }: Proposal): string[] {
  // Confirm trims the text, so a draft's outer whitespace is not in its results.
  return items.flatMap(({ title, body, tags }) => [title.trim(), body.trim(), ...tags]);
}

/** The text of the capture's proposal and results. Null when it is unsorted and has no proposal. */
async function readReplacementText(source: SqlExecutor, captureId: string): Promise<string | null> {
  const capture = await requireItem(source, 'capture', captureId);
  const proposal = await findProposal(source, captureId);
  if (!proposal && capture.state !== 'sorted') return null;
  const results = await findItemsByCaptureIds(source, [captureId]);
  return [...(proposal ? listProposalTexts(proposal) : []), ...results.map(getFullText)].join('\n');
}

/** The edited proposals in `destination` that have text which `source` lacks, by capture id. */
async function findOverwrittenProposals(
  source: SqlExecutor,
  destination: SqlExecutor,
  captureIds: string[],
): Promise<Map<string, Proposal>> {
  const proposalsById = new Map<string, Proposal>();
  for (const id of await selectEditedCaptureIds(destination, captureIds)) {
    // The draft of a sorted capture is already in its results.
    if ((await requireItem(destination, 'capture', id)).state === 'sorted') continue;
    const stored = await findProposal(destination, id);
    const replacementText = await readReplacementText(source, id);
    if (!stored || replacementText === null) continue;
    if (listProposalTexts(stored).some((text) => !replacementText.includes(text))) {
      proposalsById.set(id, stored);
    }
  }
  return proposalsById;
}

/** Call it before `original` is overwritten, which deletes its row in `restored_items`. */
async function prepareDuplicate(writer: SqlExecutor, original: Item, id: string): Promise<Item> {
  await copyRestoredMark(writer, original.id, id);
  // The sort job stays with `original`.
  const isProcessing = original.type === 'capture' && original.state === 'processing';
  return isProcessing ? { ...original, id, state: 'inbox' } : { ...original, id };
}

/** Copies the stored version of `shownItem` to a new id if it has text that `shownItem` lacks. */
export async function duplicateUnseenVersion(
  transaction: Transaction,
  shownItem: Item,
  generateId: () => string,
): Promise<void> {
  const stored = await findItem(transaction, shownItem.type, shownItem.id);
  if (!stored || !isTextLost(stored, shownItem)) return;
  const duplicate = await prepareDuplicate(transaction, stored, generateId());
  await insertItems(transaction, unsortCapturesWithoutResult([duplicate]));
}

/** All results of the captures that `destination` has unsorted, whose copies will leave its Inbox. */
async function findNewResultIds(
  source: SqlExecutor,
  destination: SqlExecutor,
  captureIds: string[],
): Promise<string[]> {
  const storedCaptures = await findItemsOfType(destination, 'capture', captureIds);
  const unsortedIds = storedCaptures.filter(isSortable).map((capture) => capture.id);
  return (await findItemsByCaptureIds(source, unsortedIds)).map((item) => item.id);
}

/** Keeps imported items undoable, and recognisable when their file is imported again. */
async function copyImportHistory(
  source: SqlExecutor,
  destination: SqlExecutor,
  itemIds: string[],
): Promise<void> {
  const recordClauses = 'WHERE first_item_id IN (SELECT value FROM json_each(?))';
  const runClauses = `WHERE id IN (SELECT run_id FROM imported_records ${recordClauses})`;
  const parameters = [JSON.stringify(itemIds)];
  await copyRows(
    source,
    destination,
    'imported_records',
    `${recordClauses} ORDER BY rowid`,
    parameters,
  );
  await copyRows(source, destination, 'import_runs', `${runClauses} ORDER BY rowid`, parameters);
}

/**
 * Copies the items with `itemIds`, their source captures, AI proposals and import history. An item
 * in `destination` whose text or edited proposal would be overwritten is kept under a new id.
 */
export async function copyItems(
  source: SqlExecutor,
  destination: Transaction,
  itemIds: string[],
  generateId: () => string,
): Promise<void> {
  const newItems = await findItems(source, itemIds);
  const sourceCaptureIds = newItems.flatMap((item) => getSourceCaptureId(item) ?? []);
  const resultIds = await findNewResultIds(source, destination, sourceCaptureIds);
  const items = await findItems(source, [...itemIds, ...sourceCaptureIds, ...resultIds]);
  const ids = items.map((item) => item.id);
  const storedItems = await findItems(destination, ids);
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));

  const overwrittenProposals = await findOverwrittenProposals(source, destination, ids);
  const duplicates: Item[] = [];
  const duplicateProposals = new Map<string, Proposal>();
  for (const item of items) {
    const stored = storedItemsById.get(item.id);
    const proposal = overwrittenProposals.get(item.id);
    if (!stored || !(proposal || isTextLost(stored, item))) continue;
    const duplicate = await prepareDuplicate(destination, stored, generateId());
    duplicates.push(duplicate);
    if (proposal) duplicateProposals.set(duplicate.id, proposal);
  }
  await applyItemChanges(
    destination,
    unsortCapturesWithoutResult(items).map((item) => ({
      previous: storedItemsById.get(item.id) ?? null,
      current: item,
    })),
  );
  await insertItems(destination, unsortCapturesWithoutResult(duplicates));
  for (const [id, proposal] of duplicateProposals) await upsertProposal(destination, id, proposal);
  // The UPDATE triggers miss an item that is inserted, as it is after a change of type.
  await deleteRestoredMarks(destination, itemIds);

  const clauses = 'WHERE capture_id IN (SELECT value FROM json_each(?))';
  for (const tableName of ['sort_jobs', 'sort_proposals']) {
    await copyRows(source, destination, tableName, clauses, [JSON.stringify(ids)]);
  }
  // The answer to a copied job would overwrite a draft that only `destination` had.
  for (const id of await selectEditedCaptureIds(destination, ids)) {
    await finishSortJob(destination, id);
  }
  await copyImportHistory(source, destination, ids);
}
