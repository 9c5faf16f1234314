import type { CoreServices } from '@/services/coreServices';
import type { BackupSummary, ItemCounts } from '@/types/backup';
import type { Unsubscribe } from '@/types/system';
import { createSerialQueue } from '@/utils/concurrency';
import { createEmitter } from '@/utils/emitter';

import { deleteObsoleteFiles } from './backupCleanup';
import { BackupError, throwIfCancelled } from './backupErrors';
import { WORK_DIRECTORY } from './backupPaths';

export type OperationKind = 'driveBackup' | 'fileBackup' | 'driveRestore' | 'fileRestore' | 'undo';

/** `replacing` cannot be cancelled. */
export type OperationPhase =
  'preparing' | 'packing' | 'uploading' | 'downloading' | 'verifying' | 'replacing';

export interface RestorePreview extends BackupSummary {
  /** The AI set-up that the archive had turned on, when it differs from this phone's. */
  ai: { baseUrl: string } | null;
  /** What is on this phone now. */
  replacedCounts: ItemCounts;
}

export interface RestoreOptions {
  includesAiSettings: boolean;
}

export interface RestoreConfirmation {
  preview: RestorePreview;
  confirmRestore(options: RestoreOptions): void;
}

export interface BackupActivity {
  kind: OperationKind;
  phase: OperationPhase;
  /** Of the current phase, from 0 to 1. */
  progress: number;
  /** Set while a verified restore waits for the user. */
  confirmation?: RestoreConfirmation;
}

export interface Operation {
  signal: AbortSignal;
  /** Returns the phase's progress callback. Both functions throw once `signal` is aborted. */
  startPhase(phase: OperationPhase): (fraction: number) => void;
  /** Rejects when the operation is cancelled instead. */
  waitForConfirmation(preview: RestorePreview): Promise<RestoreOptions>;
}

/** Operations share the work directory, so they run one at a time with a clean-up after each. */
export interface OperationRunner {
  runOperation<Result>(
    kind: OperationKind,
    job: (operation: Operation) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes obsolete files once no operation is running. Never rejects. */
  runCleanup(): Promise<void>;
  cancelOperation(): void;
  /** Null when idle. The object's identity changes only when its values do. */
  getActivity(): BackupActivity | null;
  addActivityListener(listener: () => void): Unsubscribe;
}

export function createOperationRunner(core: CoreServices): OperationRunner {
  const enqueueJob = createSerialQueue();
  const emitter = createEmitter();
  let activity: BackupActivity | null = null;
  let controller: AbortController | null = null;

  function setActivity(nextActivity: BackupActivity | null): void {
    activity = nextActivity;
    emitter.emitEvent();
  }

  function cleanUpFiles(): Promise<void> {
    return deleteObsoleteFiles(core).catch((error) =>
      core.crashLog.reportError('backup.cleanup', error),
    );
  }

  function createOperation(kind: OperationKind, signal: AbortSignal): Operation {
    function reportProgress(phase: OperationPhase, fraction: number): void {
      throwIfCancelled(signal);
      // Whole percentages keep thousands of chunks from causing as many renders.
      const progress = Math.floor(fraction * 100) / 100;
      if (activity?.phase !== phase || activity.progress !== progress) {
        setActivity({ kind, phase, progress });
      }
    }

    return {
      signal,
      startPhase(phase) {
        reportProgress(phase, 0);
        return (fraction) => reportProgress(phase, fraction);
      },
      waitForConfirmation: (preview) =>
        new Promise((confirmRestore, reject) => {
          throwIfCancelled(signal);
          signal.addEventListener('abort', () => {
            reject(new BackupError('cancelled', 'Restore was not confirmed'));
          });
          const confirmation = { preview, confirmRestore };
          setActivity({ kind, phase: 'verifying', progress: 1, confirmation });
        }),
    };
  }

  return {
    runOperation: (kind, job) =>
      enqueueJob(async () => {
        controller = new AbortController();
        const operation = createOperation(kind, controller.signal);
        try {
          operation.startPhase('preparing');
          // SQLite would apply a journal left by a killed operation to the next work database.
          await core.platform.files.deleteDirectory(WORK_DIRECTORY);
          return await job(operation);
        } finally {
          await cleanUpFiles();
          controller = null;
          setActivity(null);
        }
      }),
    runCleanup: () => enqueueJob(cleanUpFiles),
    cancelOperation: () => controller?.abort(),
    getActivity: () => activity,
    addActivityListener: emitter.addListener,
  };
}
