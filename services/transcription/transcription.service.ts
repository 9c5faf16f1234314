import type { CoreServices } from '@/services/coreServices';
import type { ItemChange } from '@/types/items';
import type { Unsubscribe } from '@/types/system';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions, createEmitter } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';

import {
  countJobs,
  MAX_ATTEMPT_COUNT,
  resetAttemptCounts,
  selectNextJob,
  type TranscriptionCounts,
  type TranscriptionJob,
} from './transcription.repository';
import { BACKGROUND_ATTEMPT_LIMIT, runTranscriptionJob } from './transcriptionJob';

type DeferredListener = () => Promise<void> | void;

/** Transcribes recordings one at a time while the `transcribe` setting is on. */
export interface TranscriptionService extends Worker {
  countRecordings(): Promise<TranscriptionCounts>;
  /** The capture that is being transcribed now. */
  getActiveCaptureId(): string | null;
  addActiveCaptureListener(listener: () => void): Unsubscribe;
  /**
   * Fires once for a recording that could not be transcribed in the background. `listener` is
   * awaited, so a headless task does not end before it.
   */
  addDeferredListener(listener: DeferredListener): Unsubscribe;
  downloadLanguage(): Promise<void>;
  retryFailedRecordings(): Promise<void>;
}

/** True when a recording without a transcript is created or restored from Trash. */
function needsTranscript({ previous, current }: ItemChange): boolean {
  if (current?.type !== 'capture' || current.kind !== 'voice') return false;
  return current.transcript === null && (!previous || previous.deletedAt !== null);
}

export function createTranscriptionService(core: CoreServices): TranscriptionService {
  const { crashLog, database, settings } = core;
  const { lifecycle, permissions, transcriber } = core.platform;
  const activeCaptureEmitter = createEmitter();
  const deferredListeners = new Set<DeferredListener>();
  // Skipped until the app next enters the foreground, so that one outage uses one attempt.
  const recentlyFailedIds = new Set<string>();
  let activeCaptureId: string | null = null;

  function setActiveCaptureId(captureId: string | null): void {
    activeCaptureId = captureId;
    activeCaptureEmitter.emitEvent();
  }

  async function canTranscribe(): Promise<boolean> {
    // Android requires the microphone permission even for a file.
    if ((await permissions.getStatus('microphone')) !== 'granted') return false;
    // When the check itself fails the job is attempted, so that the failure is counted and shown.
    const availability = await transcriber.getAvailability().catch(() => 'available');
    return availability === 'available';
  }

  async function findRunnableJob(): Promise<TranscriptionJob | null> {
    if (!settings.getSettings().transcribe) return null;
    const attemptLimit = lifecycle.isForeground() ? MAX_ATTEMPT_COUNT : BACKGROUND_ATTEMPT_LIMIT;
    const job = await database.runRead((reader) =>
      selectNextJob(reader, attemptLimit, [...recentlyFailedIds]),
    );
    return job && (await canTranscribe()) ? job : null;
  }

  async function processJob(job: TranscriptionJob): Promise<void> {
    const outcome = await runTranscriptionJob(core, job);
    if (outcome === 'failed') recentlyFailedIds.add(job.captureId);
    if (outcome === 'deferred') {
      for (const listener of deferredListeners) await listener();
    }
  }

  const processPendingWork = coalesceCalls(async () => {
    for (let job = await findRunnableJob(); job; job = await findRunnableJob()) {
      setActiveCaptureId(job.captureId);
      await processJob(job).finally(() => setActiveCaptureId(null));
    }
  });

  function startProcessing(): void {
    crashLog.runInBackground('transcription.process', processPendingWork);
  }

  function restartProcessing(): void {
    recentlyFailedIds.clear();
    startProcessing();
  }

  return {
    processPendingWork,
    subscribeToEvents: () =>
      combineSubscriptions([
        database.addChangeListener(({ itemChanges, isReplaced }) => {
          if (isReplaced || itemChanges.some(needsTranscript)) startProcessing();
        }),
        settings.addChangeListener(({ previous, current }) => {
          if (current.transcribe && !previous.transcribe) restartProcessing();
        }),
        addForegroundListener(lifecycle, restartProcessing),
      ]),
    countRecordings: () => database.runRead((reader) => countJobs(reader, [...recentlyFailedIds])),
    getActiveCaptureId: () => activeCaptureId,
    addActiveCaptureListener: activeCaptureEmitter.addListener,
    addDeferredListener(listener) {
      deferredListeners.add(listener);
      return () => void deferredListeners.delete(listener);
    },
    async downloadLanguage() {
      await transcriber.downloadLanguage();
      restartProcessing();
    },
    async retryFailedRecordings() {
      await database.runTransaction(resetAttemptCounts);
      restartProcessing();
    },
  };
}
