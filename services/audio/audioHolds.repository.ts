import { selectColumn } from '@/services/database/sql';
import type { SqlExecutor } from '@/types/database';

import { queueUnreferencedAudio } from './audio.repository';

/** The holder for the backup or restore that is running. */
export const OPERATION_HOLDER = 'operation';

const ITEM_AUDIO_QUERY = `
  SELECT audio_path FROM captures WHERE audio_path IS NOT NULL
  UNION SELECT audio_path FROM tasks WHERE audio_path IS NOT NULL
  UNION SELECT audio_path FROM memories WHERE audio_path IS NOT NULL`;

/** The audio files that items refer to, including items in Trash. */
export function selectItemAudio(reader: SqlExecutor): Promise<string[]> {
  return selectColumn(reader, 'audio_path', ITEM_AUDIO_QUERY);
}

/** The audio files that are referenced, held or queued for deletion. */
export function selectTrackedAudio(reader: SqlExecutor): Promise<string[]> {
  return selectColumn(
    reader,
    'audio_path',
    `${ITEM_AUDIO_QUERY}
     UNION SELECT audio_path FROM audio_holds UNION SELECT audio_path FROM pending_audio_deletions`,
  );
}

export async function holdAudio(
  writer: SqlExecutor,
  holder: string,
  audioPaths: readonly string[],
): Promise<void> {
  await writer.runStatement(
    'INSERT OR IGNORE INTO audio_holds (holder, audio_path) SELECT ?, value FROM json_each(?)',
    [holder, JSON.stringify(audioPaths)],
  );
}

export async function selectHolders(reader: SqlExecutor): Promise<string[]> {
  const rows = await reader.queryRows<{ holder: string }>(
    'SELECT DISTINCT holder FROM audio_holds',
  );
  return rows.map((row) => row.holder);
}

/**
 * Deletes up to `maxCount` holds and resolves to their number. Queues the files that only `holder`
 * kept: call `deleteQueuedAudio` after the commit.
 */
export async function releaseAudio(
  writer: SqlExecutor,
  holder: string,
  maxCount = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const rows = await writer.queryRows<{ audio_path: string }>(
    `DELETE FROM audio_holds
     WHERE holder = ? AND audio_path IN (SELECT audio_path FROM audio_holds WHERE holder = ? LIMIT ?)
     RETURNING audio_path`,
    [holder, holder, maxCount],
  );
  await queueUnreferencedAudio(
    writer,
    rows.map((row) => row.audio_path),
  );
  return rows.length;
}
