import type { CoreServices } from '@/services/coreServices';
import { getFullText } from '@/services/search/searchableText';
import { applyPendingSettings } from '@/services/settings/pendingSettings';
import { selectCaptureIdsReviewedSince } from '@/services/sorting/proposal.repository';
import type { StoredBackup } from '@/types/backup';
import type { PickedFile } from '@/types/files';
import type { Item } from '@/types/items';
import type { Worker } from '@/types/worker';

import { createBackupWorker } from './backup.worker';
import { SAFETY_COPY_DIRECTORY } from './backupPaths';
import { isIntact } from './backupRules';
import { assertConnected, runDriveBackup } from './backupRun';
import { connectAccount, disconnectAccount } from './driveAccount';
import type { BackupMode, BackupOutcome } from './driveBackup';
import { createOperationRunner, type OperationKind, type OperationRunner } from './operationRunner';
import type { RestoreSource } from './restore/restoreArchive';
import { type SafetyCopy, selectSafetyCopies } from './restore/safetyCopy.repository';

/** A cancelled operation rejects with a `BackupError` of kind `cancelled`. */
export interface BackupService
  extends Worker, Pick<OperationRunner, 'getActivity' | 'addActivityListener'> {
  /** Signs in and turns the daily backup on. Resolves to false when the sign-in is cancelled. */
  connectDrive(): Promise<boolean>;
  /** Turns backup off. The backups stay in Drive. */
  disconnectDrive(): Promise<void>;
  /** The intact backups, newest first. */
  listBackups(signal?: AbortSignal): Promise<StoredBackup[]>;
  /** Uses any network. */
  backUpNow(mode?: Exclude<BackupMode, 'automatic'>): Promise<BackupOutcome>;
  /** Hands an archive to the share sheet. */
  saveBackupFile(): Promise<void>;
  /** After verifying the archive, a restore waits for its activity's `confirmation`. */
  restoreFromDrive(backup: StoredBackup): Promise<void>;
  restoreFromFile(file: PickedFile): Promise<void>;
  cancelOperation(): Promise<void>;
  /** The copy that `undoRestore` would bring back; null when there is none. */
  findSafetyCopy(): Promise<SafetyCopy | null>;
  undoRestore(): Promise<void>;
  /** Duplicates the stored item if it has text that `shownItem`, an editor's version, lacks. */
  keepRestoredVersion(shownItem: Item): Promise<void>;
  /** Ends the undo period now, and deletes the replaced data with its recordings. */
  deleteSafetyCopies(): Promise<void>;
  dismissWarning(): Promise<void>;
  /** Completes a restore that was killed after its commit. Call it at start-up, before any worker. */
  finishInterruptedRestore(): Promise<void>;
}

/** Excludes a sorted capture's late transcript, whose copy would return it to the Inbox. */
function isTextEdit(previous: Item, current: Item): boolean {
  if (current.type === 'capture' && current.state === 'sorted') return false;
  return getFullText(previous) !== getFullText(current);
}

export function createBackupService(core: CoreServices): BackupService {
  const { database, settings, crashLog, platform } = core;
  const runner = createOperationRunner(core);
  const worker = createBackupWorker(core, runner);
  const getTimestamp = (): string => platform.clock.getNow().toISOString();

  function runRestore(kind: OperationKind, source: RestoreSource): Promise<void> {
    const requestedAt = getTimestamp();
    const keptItemIds: string[] = [];
    const unsubscribe = database.addChangeListener(({ itemChanges }) => {
      for (const { previous, current } of itemChanges) {
        if (current && (!previous || isTextEdit(previous, current))) keptItemIds.push(current.id);
      }
    });
    return runner
      .runOperation(kind, async (operation) => {
        if ('backup' in source) assertConnected(core);
        const { restoreArchive } = await import('./restore/restoreArchive');
        await restoreArchive(core, operation, source, async (live) => [
          ...keptItemIds,
          ...(await selectCaptureIdsReviewedSince(live, requestedAt)),
        ]);
      })
      .finally(unsubscribe);
  }

  return {
    ...worker,
    getActivity: runner.getActivity,
    addActivityListener: runner.addActivityListener,

    async connectDrive() {
      const isConnected = await connectAccount(core);
      if (isConnected) crashLog.runInBackground('backup.run', worker.processPendingWork);
      return isConnected;
    },
    async disconnectDrive() {
      runner.cancelOperation();
      // Also waits for the cancelled operation, whose outcome must not be stored after the reset.
      await runner.runCleanup();
      await disconnectAccount(core);
    },
    async listBackups(signal) {
      assertConnected(core);
      return (await platform.backupStore.list(signal)).filter(isIntact);
    },
    backUpNow: (mode = 'manual') =>
      runner.runOperation('driveBackup', (operation) => runDriveBackup(core, operation, mode)),
    async saveBackupFile() {
      const filePath = await runner.runOperation('fileBackup', async (operation) => {
        const { writeBackupFile } = await import('./fileBackup');
        return writeBackupFile(core, operation);
      });
      await platform.sharing.shareFile(filePath, 'application/zip');
    },

    restoreFromDrive: (backup) => runRestore('driveRestore', { backup }),
    restoreFromFile: (file) => runRestore('fileRestore', { file }),
    async cancelOperation() {
      const isDriveBackup = runner.getActivity()?.kind === 'driveBackup';
      runner.cancelOperation();
      // Otherwise the daily run would start again on the next foreground.
      if (isDriveBackup) await settings.updateSettings({ backupAttemptedAt: getTimestamp() });
    },

    findSafetyCopy: async () => (await database.runRead(selectSafetyCopies))[0] ?? null,
    undoRestore: () =>
      runner.runOperation('undo', async (operation) => {
        const { restoreSafetyCopy } = await import('./restore/restoreSafetyCopy');
        await restoreSafetyCopy(core, operation);
      }),
    async keepRestoredVersion(shownItem) {
      const { duplicateUnseenVersion } = await import('./restore/rowCopying');
      await database.runTransaction(
        (transaction) => duplicateUnseenVersion(transaction, shownItem, platform.generateId),
        // A restored capture must not be sent to the AI unasked.
        { isImport: shownItem.type === 'capture' },
      );
    },
    async deleteSafetyCopies() {
      await platform.files.deleteDirectory(SAFETY_COPY_DIRECTORY);
      await runner.runCleanup();
    },
    dismissWarning: () => settings.updateSettings({ backupWarningDismissedAt: getTimestamp() }),
    finishInterruptedRestore: () => applyPendingSettings(core),
  };
}
