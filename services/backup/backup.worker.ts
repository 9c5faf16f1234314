import type { CoreServices } from '@/services/coreServices';
import { applyPendingSettings } from '@/services/settings/pendingSettings';
import { deleteExpiredSharedFiles } from '@/services/sharing/sharedFiles';
import type { Worker } from '@/types/worker';
import { coalesceCalls } from '@/utils/concurrency';
import { combineSubscriptions } from '@/utils/emitter';
import { addForegroundListener } from '@/utils/lifecycle';

import { BackupError } from './backupErrors';
import { SHARED_ARCHIVE_DIRECTORY } from './backupPaths';
import { isAutomaticBackupDue } from './backupRules';
import { runDriveBackup } from './backupRun';
import type { Operation, OperationRunner } from './operationRunner';

/** Expires safety copies and runs the daily backup on Wi-Fi. */
export function createBackupWorker(core: CoreServices, runner: OperationRunner): Worker {
  const { settings, crashLog } = core;
  const { clock, lifecycle, network } = core.platform;

  async function backUpWhileOnWifi(operation: Operation): Promise<void> {
    const unsubscribe = network.addChangeListener(({ isWifi }) => {
      if (!isWifi) runner.cancelOperation();
    });
    try {
      // Checked again, because another operation can have been ahead in the queue.
      if (await canBackUp()) await runDriveBackup(core, operation, 'automatic');
    } catch (error) {
      // An expected failure is already stored for the screen.
      if (!(error instanceof BackupError)) throw error;
    } finally {
      unsubscribe();
    }
  }

  async function canBackUp(): Promise<boolean> {
    if (!isAutomaticBackupDue(settings.getSettings(), clock.getNow())) return false;
    const { isOnline, isWifi } = await network.getState();
    return isOnline && isWifi;
  }

  const processPendingWork = coalesceCalls(async () => {
    // A restore can wait indefinitely for its confirmation, and a headless task must not.
    if (runner.getActivity()) return;
    await applyPendingSettings(core);
    await runner.runCleanup();
    await deleteExpiredSharedFiles(core, SHARED_ARCHIVE_DIRECTORY);
    if (await canBackUp()) await runner.runOperation('driveBackup', backUpWhileOnWifi);
  });
  const startProcessing = (): void => crashLog.runInBackground('backup.run', processPendingWork);

  return {
    processPendingWork,
    subscribeToEvents: () =>
      combineSubscriptions([
        addForegroundListener(lifecycle, startProcessing),
        network.addChangeListener(({ isWifi }) => {
          if (isWifi && settings.getSettings().backupEnabled) startProcessing();
        }),
        runner.cancelOperation,
      ]),
  };
}
