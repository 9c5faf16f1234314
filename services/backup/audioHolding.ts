import { deleteQueuedAudio } from '@/services/audio/audioDeletion';
import { holdAudio, OPERATION_HOLDER, releaseAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import { splitIntoBatches } from '@/utils/batches';

// A capture that is saved meanwhile waits for at most one batch.
export const HOLD_BATCH_SIZE = 500;

/** Keeps the files from being deleted or adopted until the running operation ends. */
export async function holdOperationAudio(
  { database }: CoreServices,
  audioPaths: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(audioPaths, HOLD_BATCH_SIZE)) {
    await database.runTransaction((writer) => holdAudio(writer, OPERATION_HOLDER, batch), {
      isSilent: true,
    });
  }
}

/** Deletes every hold of `holder`, and the files that nothing else refers to. */
export async function releaseHolderAudio(core: CoreServices, holder: string): Promise<void> {
  let releasedCount = HOLD_BATCH_SIZE;
  while (releasedCount === HOLD_BATCH_SIZE) {
    releasedCount = await core.database.runTransaction(
      (writer) => releaseAudio(writer, holder, HOLD_BATCH_SIZE),
      { isSilent: true },
    );
  }
  await deleteQueuedAudio(core);
}
