import type { Settings } from '@/services/settings/settings.schema';
import type { SqlExecutor } from '@/types/database';

/** The database as it was before a restore. */
export interface SafetyCopy {
  id: string;
  createdAt: string;
  /** The previous values of the settings that the restore changed. */
  previousSettings: Partial<Settings>;
}

/** Newest first. */
export async function selectSafetyCopies(reader: SqlExecutor): Promise<SafetyCopy[]> {
  const rows = await reader.queryRows<Record<keyof SafetyCopy, string>>(
    `SELECT id, created_at AS createdAt, previous_settings AS previousSettings
     FROM safety_copies ORDER BY sequence DESC`,
  );
  return rows.map((row) => ({ ...row, previousSettings: JSON.parse(row.previousSettings) }));
}

export async function insertSafetyCopy(writer: SqlExecutor, copy: SafetyCopy): Promise<void> {
  await writer.runStatement(
    'INSERT INTO safety_copies (id, created_at, previous_settings) VALUES (?, ?, ?)',
    [copy.id, copy.createdAt, JSON.stringify(copy.previousSettings)],
  );
}

export async function deleteSafetyCopies(writer: SqlExecutor, ids: string[]): Promise<void> {
  await writer.runStatement(
    'DELETE FROM safety_copies WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
  await writer.runStatement(
    'DELETE FROM restored_items WHERE NOT EXISTS (SELECT 1 FROM safety_copies)',
  );
}

const ITEM_IDS_QUERY = `
  SELECT id FROM captures UNION SELECT id FROM tasks UNION SELECT id FROM memories`;

export async function markAllItemsRestored(writer: SqlExecutor): Promise<void> {
  await writer.runStatement(`INSERT INTO restored_items ${ITEM_IDS_QUERY}`);
}

/** Marks `duplicateId` as restored if `originalId` is. */
export async function copyRestoredMark(
  writer: SqlExecutor,
  originalId: string,
  duplicateId: string,
): Promise<void> {
  await writer.runStatement(
    'INSERT INTO restored_items SELECT ? FROM restored_items WHERE id = ?',
    [duplicateId, originalId],
  );
}

export async function deleteRestoredMarks(writer: SqlExecutor, ids: string[]): Promise<void> {
  await writer.runStatement(
    'DELETE FROM restored_items WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}

export async function selectItemIdsAddedSinceRestore(reader: SqlExecutor): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    `${ITEM_IDS_QUERY} EXCEPT SELECT id FROM restored_items`,
  );
  return rows.map((row) => row.id);
}
