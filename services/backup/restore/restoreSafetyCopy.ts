import type { CoreServices } from '@/services/coreServices';
import { selectCaptureIdsReviewedSince } from '@/services/sorting/proposal.repository';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import { BackupError } from '../backupErrors';
import { getSafetyCopyPath, WORK_DATABASE_PATH } from '../backupPaths';
import { swapDatabase } from './databaseSwap';
import { migrateWorkDatabase } from '../format/workDatabaseMigration';
import type { Operation } from '../operationRunner';
import { copyItems } from './rowCopying';
import { selectItemIdsAddedSinceRestore, selectSafetyCopies } from './safetyCopy.repository';

/** Undoes the latest restore, and keeps the items that were created, reworded or reviewed since. */
export async function restoreSafetyCopy(core: CoreServices, operation: Operation): Promise<void> {
  const { files, generateId } = core.platform;
  const [safetyCopy] = await core.database.runRead(selectSafetyCopies);
  if (!safetyCopy || !(await files.getFileInfo(getSafetyCopyPath(safetyCopy.id)))) {
    throw new BackupError('noSafetyCopy', 'No safety copy exists');
  }

  operation.startPhase('replacing');
  await runWithPeriodicSync(files, WORK_DATABASE_PATH, () =>
    files.copyFile(getSafetyCopyPath(safetyCopy.id), WORK_DATABASE_PATH),
  );
  // The app may have been updated since the restore.
  await migrateWorkDatabase(core.platform);
  await swapDatabase(core, safetyCopy.previousSettings, async (live, incoming) => {
    const keptItemIds = [
      ...(await selectItemIdsAddedSinceRestore(live)),
      ...(await selectCaptureIdsReviewedSince(live, safetyCopy.createdAt)),
    ];
    await copyItems(live, incoming, keptItemIds, generateId);
  });
}
