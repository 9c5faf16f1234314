import type { Unsubscribe } from '@/types/system';
import type { ImportPreview } from '@/types/transfer';
import { createSerialQueue, type Enqueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';

import { CancelledError, type ReportProgress } from './progress';

export interface TransferActivity {
  /** `undoing` cannot be cancelled. */
  phase: 'reading' | 'importing' | 'undoing' | 'exporting';
  /** From 0 to 1. */
  progress: number;
}

export interface TransferState {
  activity: TransferActivity | null;
  preview: ImportPreview | null;
}

export interface TransferStore {
  /** The object's identity changes only when its values do. */
  getState(): TransferState;
  addStateListener(listener: () => void): Unsubscribe;
  setPreview(preview: ImportPreview | null): void;
  /** Operations share work directories, so they and their clean-up run one at a time. */
  enqueueJob: Enqueue;
  /** Enqueues `job`. Resolves to null when it is cancelled. */
  runOperation<Result>(job: () => Promise<Result>): Promise<Result | null>;
  /** Call inside `runOperation`. Returns the phase's progress callback. */
  startPhase(phase: TransferActivity['phase']): ReportProgress;
  cancelOperation(): void;
}

export function createTransferStore(): TransferStore {
  const enqueueJob = createSerialQueue();
  const emitter = createEmitter();
  let state: TransferState = { activity: null, preview: null };
  let isCancelled = false;

  function updateState(patch: Partial<TransferState>): void {
    state = { ...state, ...patch };
    emitter.emitEvent();
  }

  return {
    getState: () => state,
    addStateListener: emitter.addListener,
    setPreview: (preview) => updateState({ preview }),
    enqueueJob,
    runOperation: (job) =>
      enqueueJob(async () => {
        isCancelled = false;
        try {
          return await job();
        } catch (error) {
          if (error instanceof CancelledError) return null;
          throw error;
        } finally {
          updateState({ activity: null });
        }
      }),
    startPhase(phase) {
      updateState({ activity: { phase, progress: 0 } });
      return (fraction) => {
        if (isCancelled && phase !== 'undoing') throw new CancelledError(`${phase} was cancelled`);
        // Whole percentages limit the number of renders.
        const progress = Math.floor(fraction * 100) / 100;
        if (progress !== state.activity?.progress) updateState({ activity: { phase, progress } });
      };
    },
    cancelOperation() {
      isCancelled = true;
    },
  };
}
