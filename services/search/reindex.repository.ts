import { selectColumn } from '@/services/database/sql';
import { findReferencedItems } from '@/services/items/itemRead.repository';
import type { SqlExecutor } from '@/types/database';
import type { ItemType } from '@/types/items';
import { type BatchLimits, type BatchSizer, createBatchSizer } from '@/utils/batchSizer';

import { insertCompactionRequest } from './compaction.repository';
import { deleteUnusedTerms, reindexItems } from './searchIndex.repository';
import { extractTerms } from './tokenizer';

// Small enough that a capture queued behind one batch is not noticeably delayed.
const MAX_SCANNED_ROW_COUNT = 200;
const DOCUMENT_BATCH_LIMITS: BatchLimits = { maxCount: 25, maxTextLength: 5000 };

interface PendingStep {
  sequence: number;
  name: 'termCounts' | 'documents' | 'unusedTerms';
  maxId: number;
}

interface StepDefinition {
  tableName: string;
  /** Processes rows from `maxId` down to `minId` at most. Resolves to the lowest id it covered. */
  processRows(
    writer: SqlExecutor,
    minId: number,
    maxId: number,
    sizer: BatchSizer,
  ): Promise<number>;
}

interface DocumentReference {
  documentId: number;
  id: string;
  type: ItemType;
  textLength: number;
}

/** Runs before the documents, whose keywords are chosen by these counts. */
async function moveTermCounts(writer: SqlExecutor, minId: number, maxId: number): Promise<number> {
  const countedTerms = await selectColumn(
    writer,
    'term',
    'SELECT term FROM search_terms CROSS JOIN search_term_counts USING (term) WHERE id BETWEEN ? AND ?',
    [minId, maxId],
  );
  const moves = countedTerms
    .flatMap((previous) => extractTerms(previous).map((current) => ({ previous, current })))
    .filter(({ previous, current }) => previous !== current);
  if (moves.length === 0) return minId;

  const parameters = [JSON.stringify(moves)];
  await writer.runStatement(
    "INSERT OR IGNORE INTO search_terms (term) SELECT value ->> 'current' FROM json_each(?)",
    parameters,
  );
  await writer.runStatement(
    `INSERT INTO search_term_counts SELECT value ->> 'current', sample_count
     FROM json_each(?) CROSS JOIN search_term_counts WHERE term = value ->> 'previous'
     ON CONFLICT (term) DO UPDATE SET sample_count = sample_count + excluded.sample_count`,
    parameters,
  );
  await writer.runStatement(
    "DELETE FROM search_term_counts WHERE term IN (SELECT value ->> 'previous' FROM json_each(?))",
    parameters,
  );
  return minId;
}

async function reindexDocuments(
  writer: SqlExecutor,
  minId: number,
  maxId: number,
  sizer: BatchSizer,
): Promise<number> {
  const documents = await writer.queryRows<DocumentReference>(
    `SELECT id AS documentId, item_id AS id, item_type AS type, text_length AS textLength
     FROM search_documents WHERE documentId BETWEEN ? AND ?
     ORDER BY documentId DESC LIMIT ${DOCUMENT_BATCH_LIMITS.maxCount + 1}`,
    [minId, maxId],
  );
  const batch = sizer.takeBatch(documents, DOCUMENT_BATCH_LIMITS, ({ textLength }) => textLength);
  const documentIds = new Map(batch.map(({ id, documentId }) => [id, documentId]));
  await reindexItems(writer, await findReferencedItems(writer, batch), documentIds);

  const nextDocument = documents[batch.length];
  return nextDocument ? nextDocument.documentId + 1 : minId;
}

/** Also deletes the old terms of items that were edited or purged before they were reindexed. */
async function pruneVocabulary(writer: SqlExecutor, minId: number, maxId: number): Promise<number> {
  const terms = await selectColumn(
    writer,
    'term',
    'SELECT term FROM search_terms WHERE id BETWEEN ? AND ?',
    [minId, maxId],
  );
  const deletedCount = await deleteUnusedTerms(writer, terms);
  if (deletedCount > 0) await insertCompactionRequest(writer);
  return minId;
}

const STEP_DEFINITIONS: Record<PendingStep['name'], StepDefinition> = {
  termCounts: { tableName: 'search_terms', processRows: moveTermCounts },
  documents: { tableName: 'search_documents', processRows: reindexDocuments },
  unusedTerms: { tableName: 'search_terms', processRows: pruneVocabulary },
};

export async function findPendingStep(reader: SqlExecutor): Promise<PendingStep | null> {
  const [step] = await reader.queryRows<PendingStep>(
    'SELECT sequence, name, max_id AS maxId FROM search_reindex_steps ORDER BY sequence LIMIT 1',
  );
  return step ?? null;
}

/** Whether the vocabulary can still hold an older folding of a purged word. */
export async function hasUnprunedTerms(reader: SqlExecutor): Promise<boolean> {
  const rows = await reader.queryRows(
    "SELECT 1 FROM search_reindex_steps WHERE name = 'unusedTerms'",
  );
  return rows.length > 0;
}

/** Must run in a transaction, which commits the batch with its progress. False when none is left. */
export async function runReindexBatch(
  writer: SqlExecutor,
  sizer = createBatchSizer(),
): Promise<boolean> {
  const step = await findPendingStep(writer);
  if (!step) return false;
  const { tableName, processRows } = STEP_DEFINITIONS[step.name];
  const [range] = await writer.queryRows<{ minId: number | null }>(
    `SELECT min(id) AS minId FROM (
       SELECT id FROM ${tableName} WHERE id <= ? ORDER BY id DESC LIMIT ?
     )`,
    [step.maxId, sizer.scaleLimit(MAX_SCANNED_ROW_COUNT)],
  );
  const minId = range?.minId ?? null;
  if (minId === null) {
    // Queries read past the entries of the replaced documents until all segments are merged.
    if (step.name === 'documents') await insertCompactionRequest(writer);
    await writer.runStatement('DELETE FROM search_reindex_steps WHERE sequence = ?', [
      step.sequence,
    ]);
    return true;
  }
  const minProcessedId = await processRows(writer, minId, step.maxId, sizer);
  await writer.runStatement('UPDATE search_reindex_steps SET max_id = ? WHERE sequence = ?', [
    minProcessedId - 1,
    step.sequence,
  ]);
  return true;
}
