import type { SqlExecutor } from '@/types/database';
import type { FingerprintedRecord, ImportRun } from '@/types/transfer';

export interface ImportedRecord {
  fingerprint: string;
  /** The hash of each item when it was imported, by item id. */
  itemHashes: Record<string, string>;
}

const RECENT_RUN_COUNT = 10;

function buildItemExistsSql(idExpression: string): string {
  return `(EXISTS (SELECT 1 FROM tasks WHERE tasks.id = ${idExpression})
    OR EXISTS (SELECT 1 FROM memories WHERE memories.id = ${idExpression})
    OR EXISTS (SELECT 1 FROM captures WHERE captures.id = ${idExpression}))`;
}

/** Those of `records` whose item is not in the library or in Trash. */
export async function selectNewRecords(
  reader: SqlExecutor,
  records: FingerprintedRecord[],
): Promise<FingerprintedRecord[]> {
  const keys = records.map((record) => [record.fingerprint, record.exportedItem?.id]);
  const rows = await reader.queryRows<{ recordIndex: number }>(
    `SELECT candidate.key AS recordIndex FROM json_each(?) AS candidate
     LEFT JOIN imported_records ON fingerprint = candidate.value ->> 0
     WHERE ${buildItemExistsSql('coalesce(candidate.value ->> 1, first_item_id)')}`,
    [JSON.stringify(keys)],
  );
  const duplicateIndexes = new Set(rows.map((row) => row.recordIndex));
  return records.filter((_, index) => !duplicateIndexes.has(index));
}

/** Adds `records` to the run, and creates the run with its first batch. */
export async function insertImportedRecords(
  writer: SqlExecutor,
  run: Omit<ImportRun, 'importedCount'>,
  records: (ImportedRecord & { firstItemId: string })[],
): Promise<void> {
  await writer.runStatement(
    `INSERT INTO import_runs (id, file_name, started_at, total_count, imported_count)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET imported_count = imported_count + excluded.imported_count`,
    [run.id, run.fileName, run.startedAt, run.totalCount, records.length],
  );
  await writer.runStatement(
    `INSERT OR REPLACE INTO imported_records (run_id, fingerprint, first_item_id, item_hashes)
     SELECT ?, value ->> 'fingerprint', value ->> 'firstItemId', value ->> 'itemHashes'
     FROM json_each(?)`,
    [run.id, JSON.stringify(records)],
  );
}

export async function selectImportedRecords(
  reader: SqlExecutor,
  runId: string,
  limit: number,
): Promise<ImportedRecord[]> {
  const rows = await reader.queryRows<{ fingerprint: string; itemHashes: string }>(
    `SELECT fingerprint, item_hashes AS itemHashes FROM imported_records
     WHERE run_id = ? ORDER BY rowid LIMIT ?`,
    [runId, limit],
  );
  return rows.map((row) => ({ ...row, itemHashes: JSON.parse(row.itemHashes) }));
}

export async function countImportedRecords(reader: SqlExecutor, runId: string): Promise<number> {
  const [row] = await reader.queryRows<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM imported_records WHERE run_id = ?',
    [runId],
  );
  return row?.rowCount ?? 0;
}

/** The hashes that those of `itemIds` that were imported had at that time. */
export async function selectImportedHashes(
  reader: SqlExecutor,
  itemIds: string[],
): Promise<Record<string, string>> {
  const rows = await reader.queryRows<{ itemHashes: string }>(
    `SELECT item_hashes AS itemHashes FROM imported_records
     WHERE first_item_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(itemIds)],
  );
  return Object.assign({}, ...rows.map((row) => JSON.parse(row.itemHashes)));
}

/** A kept record leaves its run but still prevents a second import. */
export async function releaseImportedRecords(
  writer: SqlExecutor,
  fingerprints: { removed: string[]; kept: string[] },
): Promise<void> {
  const condition = 'fingerprint IN (SELECT value FROM json_each(?))';
  await writer.runStatement(`DELETE FROM imported_records WHERE ${condition}`, [
    JSON.stringify(fingerprints.removed),
  ]);
  await writer.runStatement(`UPDATE imported_records SET run_id = NULL WHERE ${condition}`, [
    JSON.stringify(fingerprints.kept),
  ]);
}

/** Newest first. */
export function selectRecentRuns(reader: SqlExecutor): Promise<ImportRun[]> {
  return reader.queryRows(
    `SELECT id, file_name AS fileName, started_at AS startedAt, imported_count AS importedCount,
       total_count AS totalCount
     FROM import_runs ORDER BY rowid DESC LIMIT ${RECENT_RUN_COUNT}`,
  );
}

export async function selectUndoingRunIds(reader: SqlExecutor): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    'SELECT id FROM import_runs WHERE is_undoing',
  );
  return rows.map((row) => row.id);
}

export async function markRunUndoing(writer: SqlExecutor, runId: string): Promise<void> {
  await writer.runStatement('UPDATE import_runs SET is_undoing = 1 WHERE id = ?', [runId]);
}

export async function deleteRun(writer: SqlExecutor, runId: string): Promise<void> {
  await writer.runStatement('DELETE FROM import_runs WHERE id = ?', [runId]);
}
