import { AUDIO_DIRECTORY } from '@/constants/storage';
import type { CoreServices } from '@/services/coreServices';

import { clearAudioDeletions, selectPendingAudioDeletions } from './audio.repository';

const DELETION_BATCH_SIZE = 50;

/** Converts an item's `audioPath` to a `FileStore` path. */
export function getAudioFilePath(audioPath: string): string {
  return `${AUDIO_DIRECTORY}/${audioPath}`;
}

/** Deletes the files queued by `queueUnreferencedAudio`. Safe to repeat after a kill. */
export async function deleteQueuedAudio({ database, platform }: CoreServices): Promise<void> {
  let batchSize: number;
  do {
    // Exclusive, so that a restore cannot make a file referenced between the check and the delete.
    batchSize = await database.runExclusive(async (connection) => {
      const deletions = await selectPendingAudioDeletions(connection, DELETION_BATCH_SIZE);
      for (const { audioPath, isReferenced } of deletions) {
        if (!isReferenced) await platform.files.deleteFile(getAudioFilePath(audioPath));
      }
      await clearAudioDeletions(
        connection,
        deletions.map((deletion) => deletion.audioPath),
      );
      return deletions.length;
    });
  } while (batchSize === DELETION_BATCH_SIZE);
}
