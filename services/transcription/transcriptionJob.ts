import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { CoreServices } from '@/services/coreServices';
import { requireItem } from '@/services/items/itemRead.repository';
import { updateItem } from '@/services/items/itemWrite.repository';
import type { Platform } from '@/types/platform';

import { deleteJob, type TranscriptionJob, updateAttemptCount } from './transcription.repository';

/** An attempt times out after the recording's duration plus this margin. */
const TIMEOUT_MARGIN_MS = 30 * SECOND_MS;

/** Only a job with fewer attempts than this may start while the app is in the background. */
export const BACKGROUND_ATTEMPT_LIMIT = 1;

/** `deferred` is a failure in the background; the job runs again in the foreground. */
export type JobOutcome = 'completed' | 'deferred' | 'failed';

async function recognizeSpeech(
  { clock, files, transcriber }: Platform,
  { audioPath, durationSec }: TranscriptionJob,
): Promise<string> {
  const fileUri = await files.getFileUri(getAudioFilePath(audioPath));
  const durationMs = durationSec === null ? LIMITS.maxRecordingMs : durationSec * SECOND_MS;
  const controller = new AbortController();
  const cancelTimer = clock.startTimer(() => controller.abort(), durationMs + TIMEOUT_MARGIN_MS);
  const transcript = await transcriber
    .transcribeFile(fileUri, controller.signal)
    .finally(cancelTimer);
  return transcript.trim();
}

function storeTranscript(
  { database, platform }: CoreServices,
  captureId: string,
  transcript: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // The job was deleted if the user typed a transcript or purged the capture meanwhile.
    const wasQueued = await deleteJob(transaction, captureId);
    if (!wasQueued || !transcript) return;
    const capture = await requireItem(transaction, 'capture', captureId);
    const updatedAt = platform.clock.getNow().toISOString();
    await updateItem(transaction, capture, { transcript, updatedAt });
  });
}

export async function runTranscriptionJob(
  core: CoreServices,
  job: TranscriptionJob,
): Promise<JobOutcome> {
  const { crashLog, database, platform } = core;
  const setAttemptCount = (attemptCount: number): Promise<void> =>
    database.runTransaction((writer) => updateAttemptCount(writer, job.captureId, attemptCount));

  // Counted first, because a file that the decoder cannot read ends the process.
  await setAttemptCount(job.attemptCount + 1);
  try {
    const transcript = await recognizeSpeech(platform, job);
    if (transcript || platform.lifecycle.isForeground()) {
      await storeTranscript(core, job.captureId, transcript);
    } else {
      // A refusal in the background can give an empty transcript, so the foreground retries.
      await setAttemptCount(BACKGROUND_ATTEMPT_LIMIT);
    }
    return 'completed';
  } catch (error) {
    await crashLog.reportError('transcription.run', error);
    if (platform.lifecycle.isForeground()) return 'failed';
    // Android may refuse a background app, so this failure leaves a foreground attempt.
    await setAttemptCount(BACKGROUND_ATTEMPT_LIMIT);
    return 'deferred';
  }
}
