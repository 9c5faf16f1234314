import type { SqlExecutor } from '@/types/database';

function buildIsReferencedSql(pathExpression: string): string {
  return `(EXISTS (SELECT 1 FROM captures WHERE captures.audio_path = ${pathExpression})
    OR EXISTS (SELECT 1 FROM tasks WHERE tasks.audio_path = ${pathExpression})
    OR EXISTS (SELECT 1 FROM memories WHERE memories.audio_path = ${pathExpression})
    OR EXISTS (SELECT 1 FROM audio_holds WHERE audio_holds.audio_path = ${pathExpression}))`;
}

/** Queues for deletion those of `audioPaths` that no item refers to. */
export async function queueUnreferencedAudio(
  writer: SqlExecutor,
  audioPaths: readonly string[],
): Promise<void> {
  if (audioPaths.length === 0) return;
  await writer.runStatement(
    `INSERT OR IGNORE INTO pending_audio_deletions (audio_path)
     SELECT value FROM json_each(?) WHERE NOT ${buildIsReferencedSql('value')}`,
    [JSON.stringify(audioPaths)],
  );
}

export function selectPendingAudioDeletions(
  reader: SqlExecutor,
  afterPath: string,
  limit: number,
): Promise<{ audioPath: string; isReferenced: 0 | 1 }[]> {
  return reader.queryRows(
    `SELECT audio_path AS audioPath, ${buildIsReferencedSql('pending.audio_path')} AS isReferenced
     FROM pending_audio_deletions AS pending WHERE audio_path > ? ORDER BY audio_path LIMIT ?`,
    [afterPath, limit],
  );
}

export async function clearAudioDeletions(
  writer: SqlExecutor,
  audioPaths: readonly string[],
): Promise<void> {
  if (audioPaths.length === 0) return;
  await writer.runStatement(
    'DELETE FROM pending_audio_deletions WHERE audio_path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(audioPaths)],
  );
}

/** Those of `audioPaths` that no item refers to and that are not queued for deletion. */
export async function selectOrphanedAudio(
  reader: SqlExecutor,
  audioPaths: readonly string[],
): Promise<string[]> {
  const rows = await reader.queryRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT ${buildIsReferencedSql('value')}
       AND value NOT IN (SELECT audio_path FROM pending_audio_deletions)`,
    [JSON.stringify(audioPaths)],
  );
  return rows.map((row) => row.value);
}
