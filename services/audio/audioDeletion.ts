import type { CoreServices } from '@/services/coreServices';
import type { SqlExecutor } from '@/types/database';

import { clearAudioDeletions, selectPendingAudioDeletions } from './audio.repository';
import { getAudioFilePath } from './audioFiles';

const DELETION_BATCH_SIZE = 50;

/** Resolves to the last path of a full batch, and to null when the queue has no further batch. */
async function deleteAudioBatch(
  { crashLog, platform }: CoreServices,
  connection: SqlExecutor,
  afterPath: string,
): Promise<string | null> {
  const deletions = await selectPendingAudioDeletions(connection, afterPath, DELETION_BATCH_SIZE);
  const finishedPaths: string[] = [];
  for (const { audioPath, isReferenced } of deletions) {
    try {
      if (!isReferenced) await platform.files.deleteFile(getAudioFilePath(audioPath));
      finishedPaths.push(audioPath);
    } catch (error) {
      await crashLog.reportError('audio.deleteFile', error);
    }
  }
  await clearAudioDeletions(connection, finishedPaths);
  if (deletions.length < DELETION_BATCH_SIZE) return null;
  return deletions.at(-1)?.audioPath ?? null;
}

/**
 * Deletes the files queued by `queueUnreferencedAudio`. Never rejects, because the caller's change
 * is already committed: after a failure or a kill, a file stays queued for the next call.
 */
export async function deleteQueuedAudio(core: CoreServices): Promise<void> {
  // Exclusive, so that a restore cannot make a file referenced between the check and the delete.
  const runBatch = (afterPath: string): Promise<string | null> =>
    core.database.runExclusive((connection) => deleteAudioBatch(core, connection, afterPath));
  try {
    let afterPath: string | null = '';
    while (afterPath !== null) afterPath = await runBatch(afterPath);
  } catch (error) {
    await core.crashLog.reportError('audio.delete', error);
  }
}
