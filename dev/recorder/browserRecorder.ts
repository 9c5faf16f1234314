import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { createRecorderBusyError } from '@/services/recording/recordingErrors';
import type { FileStore } from '@/types/files';
import type { Recorder, RecordingRequest, RecordingSession } from '@/types/recorder';
import { createSerialQueue } from '@/utils/concurrency';

import { getPeakAmplitude, openMicrophone } from './microphone';
import {
  assembleRecording,
  deleteSessionFiles,
  type FinishedRecording,
  getSamplesDurationMs,
  listUnfinishedRecordings,
  type RecordingMetadata,
  writeChunk,
  writeMetadata,
} from './recordingChunks';

const CHUNK_SAMPLE_COUNT = LIMITS.audioSampleRateHz / 2;
const VIBRATION_MS = 60;

export interface BrowserRecorder extends Recorder {
  /** Ends the running recording as an incoming call does. */
  interruptRecording(): void;
  /** Adds silence to the running recording, as if the microphone had delivered it. */
  appendSilence(durationMs: number): void;
  /** Finishes the recordings that a reload cut off. Call it before the first recording starts. */
  recoverRecordings(): Promise<void>;
}

function playVibration(): void {
  // Firefox and Safari have no `vibrate`.
  navigator.vibrate?.(VIBRATION_MS);
}

/**
 * Records the real microphone. `publishRecording` writes the outbox entry of each finished or
 * recovered recording, as the Kotlin module does.
 */
export function createBrowserRecorder(
  files: FileStore,
  publishRecording: (recording: FinishedRecording) => Promise<void>,
): BrowserRecorder {
  let activeRequest: RecordingRequest | null = null;
  let appendActiveSamples: ((samples: Int16Array) => void) | null = null;

  async function finishRecording(
    metadata: RecordingMetadata,
    meteredLevels: number[] = [],
  ): Promise<FinishedRecording | null> {
    const recording = await assembleRecording(files, metadata);
    if (recording) {
      const audioLevels = meteredLevels.length > 0 ? meteredLevels : recording.audioLevels;
      await publishRecording({ ...recording, audioLevels });
    }
    await deleteSessionFiles(files, metadata.id);
    return recording;
  }

  async function openSession({
    onEnded,
    ...metadata
  }: RecordingRequest): Promise<RecordingSession> {
    const enqueueWrite = createSerialQueue();
    const unwrittenSamples: number[] = [];
    let sampleCount = 0;
    let chunkCount = 0;
    let peakAmplitude = 0;

    function flushSamples(): Promise<void> {
      const samples = Int16Array.from(unwrittenSamples.splice(0));
      const chunkIndex = chunkCount;
      chunkCount += 1;
      // A failed write ends the recording, and the earlier chunks are kept.
      return enqueueWrite(() => writeChunk(files, metadata.id, chunkIndex, samples)).catch(onEnded);
    }

    function appendSamples(samples: Int16Array): void {
      for (const sample of samples) unwrittenSamples.push(sample);
      sampleCount += samples.length;
      peakAmplitude = Math.max(peakAmplitude, getPeakAmplitude(samples));
      if (unwrittenSamples.length >= CHUNK_SAMPLE_COUNT) void flushSamples();
    }

    await writeMetadata(files, metadata);
    const closeMicrophone = await openMicrophone(appendSamples);
    appendActiveSamples = appendSamples;
    playVibration();
    const warningTimer = setTimeout(playVibration, LIMITS.recordingWarningMs);

    async function closeSession(): Promise<void> {
      activeRequest = null;
      appendActiveSamples = null;
      clearTimeout(warningTimer);
      playVibration();
      await closeMicrophone();
      await flushSamples();
    }

    return {
      getDurationMs: () => getSamplesDurationMs(sampleCount),
      getAmplitude() {
        const amplitude = peakAmplitude;
        peakAmplitude = 0;
        return amplitude;
      },
      async stop(audioLevels) {
        await closeSession();
        const recording = await finishRecording(metadata, audioLevels);
        return recording && { audioPath: recording.audioPath, durationMs: recording.durationMs };
      },
      async cancel() {
        await closeSession();
        await deleteSessionFiles(files, metadata.id);
      },
    };
  }

  return {
    async startRecording(request) {
      if (activeRequest) throw createRecorderBusyError();
      activeRequest = request;
      try {
        return await openSession(request);
      } catch (error) {
        activeRequest = null;
        await deleteSessionFiles(files, request.id);
        throw error;
      }
    },
    interruptRecording: () => activeRequest?.onEnded(),
    appendSilence: (durationMs) =>
      appendActiveSamples?.(new Int16Array((durationMs / SECOND_MS) * LIMITS.audioSampleRateHz)),
    async recoverRecordings() {
      for (const metadata of await listUnfinishedRecordings(files)) {
        if (metadata.id !== activeRequest?.id) await finishRecording(metadata);
      }
    },
  };
}
