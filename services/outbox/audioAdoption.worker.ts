import { AUDIO_DIRECTORY } from '@/constants/storage';
import {
  OUTBOX_DIRECTORY,
  OUTBOX_ENTRY_EXTENSION,
  RECORDING_MARKER_EXTENSION,
} from '@/modules/ohalso/constants';
import { selectOrphanedAudio } from '@/services/audio/audio.repository';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { getCaptureTime } from '@/services/captures/captureTime';
import type { IntakeService } from '@/services/captures/intake.service';
import type { CoreServices } from '@/services/coreServices';
import type { Worker } from '@/types/worker';
import { splitIntoBatches } from '@/utils/batches';
import { coalesceCalls } from '@/utils/concurrency';

import type { OutboxWorker } from './outbox.worker';
import { AUDIO_FILE_NAME_PATTERN } from './outboxEntry';

const FILES_PER_BATCH = 500;

/** Creates a capture for each audio file that no item refers to. */
export function createAudioAdoptionWorker(
  { database, platform: { clock, files } }: CoreServices,
  intake: IntakeService,
  outbox: OutboxWorker,
): Worker {
  // Listing the directory costs more as the library grows, so a process normally does it once.
  let hasScanned = false;

  async function isOwnedByOutbox(id: string): Promise<boolean> {
    // In this order, because the recorder publishes the entry before it deletes the marker.
    for (const extension of [RECORDING_MARKER_EXTENSION, OUTBOX_ENTRY_EXTENSION]) {
      if (await files.getFileInfo(`${OUTBOX_DIRECTORY}/${id}${extension}`)) return true;
    }
    return false;
  }

  async function adoptFile(audioPath: string): Promise<void> {
    const id = AUDIO_FILE_NAME_PATTERN.exec(audioPath)?.[1];
    if (!id || (await isOwnedByOutbox(id))) return;
    // Null when a purge deleted the file after it was listed.
    const fileInfo = await files.getFileInfo(getAudioFilePath(audioPath));
    if (!fileInfo || fileInfo.sizeBytes === 0) return;

    await intake.saveCapture({
      kind: 'voice',
      source: 'app',
      id,
      time: { ...getCaptureTime(clock), createdAt: new Date(fileInfo.modifiedAtMs).toISOString() },
      audioPath,
      durationMs: null,
      audioLevels: [],
    });
  }

  async function adoptOrphans(audioPaths: string[]): Promise<void> {
    const orphanedPaths = await database.runRead((reader) =>
      selectOrphanedAudio(reader, audioPaths),
    );
    for (const audioPath of orphanedPaths) await adoptFile(audioPath);
  }

  return {
    processPendingWork: coalesceCalls(async () => {
      if (hasScanned) return;
      const audioPaths = await files.listFileNames(AUDIO_DIRECTORY);
      for (const batch of splitIntoBatches(audioPaths, FILES_PER_BATCH)) {
        await outbox.runWhilePaused(() => adoptOrphans(batch));
      }
      hasScanned = true;
    }),
    subscribeToEvents: () =>
      database.addChangeListener(({ isReplaced }) => {
        if (isReplaced) hasScanned = false;
      }),
  };
}
