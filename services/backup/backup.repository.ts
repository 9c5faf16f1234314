import type { ItemCounts } from '@/types/backup';
import type { SqlExecutor } from '@/types/database';

export async function countItems(reader: SqlExecutor): Promise<ItemCounts> {
  // Each term is answered from an index, without reading the rows.
  const [counts] = await reader.queryRows<ItemCounts>(
    `SELECT
       (SELECT count(*) FROM tasks) -
         (SELECT count(*) FROM tasks WHERE deleted_at IS NOT NULL) AS tasks,
       (SELECT count(*) FROM memories WHERE deleted_at IS NULL) AS memories,
       (SELECT count(*) FROM captures
        WHERE state <> 'sorted' AND deleted_at IS NULL AND parked_at IS NULL) +
         (SELECT count(*) FROM captures
          WHERE parked_at IS NOT NULL AND deleted_at IS NULL AND state <> 'sorted') AS captures`,
  );
  return { tasks: 0, memories: 0, captures: 0, ...counts };
}

/** Call it before the snapshot. A trigger deletes the baseline as soon as an item changes. */
export async function startBaseline(writer: SqlExecutor, settingsJson: string): Promise<void> {
  await writer.runStatement('DELETE FROM backup_baseline');
  await writer.runStatement('INSERT INTO backup_baseline (settings) VALUES (?)', [settingsJson]);
}

export async function completeBaseline(writer: SqlExecutor, backupId: string): Promise<void> {
  await writer.runStatement('UPDATE backup_baseline SET backup_id = ?', [backupId]);
}

/** The id of the backup that holds exactly the current items and `settingsJson`, if any. */
export async function findBaselineBackupId(
  reader: SqlExecutor,
  settingsJson: string,
): Promise<string | null> {
  const [row] = await reader.queryRows<{ backupId: string | null }>(
    'SELECT backup_id AS backupId FROM backup_baseline WHERE settings = ?',
    [settingsJson],
  );
  return row?.backupId ?? null;
}

/** Deletes from a database copy the rows that describe one install and not the user's library. */
export function clearInstallState(writer: SqlExecutor): Promise<void> {
  return writer.executeScript(`
    DELETE FROM drafts;
    DELETE FROM pending_audio_deletions;
    DELETE FROM pending_settings;
    DELETE FROM sort_queue_pause;
    DELETE FROM backup_baseline;
    DELETE FROM audio_holds;
    DELETE FROM safety_copies;
    DELETE FROM restored_items;
  `);
}
