import { DAY_MS } from '@/constants/time';
import {
  holdAudio,
  OPERATION_HOLDER,
  selectItemAudio,
} from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import {
  type DatabaseEvent,
  executeTransaction,
  type Transaction,
} from '@/services/database/database';
import { updateItems } from '@/services/items/itemWrite.repository';
import type { Settings } from '@/services/settings/settings.schema';
import { selectTrashPage } from '@/services/trash/trash.repository';
import type { StoredBackup } from '@/types/backup';
import type { SqlExecutor } from '@/types/database';
import type { PickedFile } from '@/types/files';
import type { Platform } from '@/types/platform';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import { clearInstallState, countItems } from '../backup.repository';
import { BackupError } from '../backupErrors';
import { getSafetyCopyPath, WORK_ARCHIVE_PATH, WORK_DATABASE_PATH } from '../backupPaths';
import { swapDatabase } from './databaseSwap';
import { applyInstalledNames, installAudio, type InstalledNames } from './restoredAudio';
import { buildRestorePatch, buildUndoPatch, getAiPreview } from '../format/archivedSettings';
import { MAX_CONTENT_BYTES, unpackArchive } from '../format/archiveReader';
import { runOnDatabaseFile } from '../format/databaseChecks';
import type { Operation } from '../operationRunner';
import { copyItems, copyRows } from './rowCopying';
import { insertSafetyCopy, markAllItemsRestored } from './safetyCopy.repository';

const TRASH_BATCH_SIZE = 200;

export type RestoreSource = { backup: StoredBackup } | { file: PickedFile };

async function fetchArchive(
  { backupStore, files }: Platform,
  operation: Operation,
  source: RestoreSource,
): Promise<void> {
  if ('file' in source) {
    const { sizeBytes } = source.file;
    if (sizeBytes > MAX_CONTENT_BYTES) throw new BackupError('notArchive', `${sizeBytes} bytes`);
    return source.file.copyTo(WORK_ARCHIVE_PATH);
  }
  await backupStore.download(source.backup.id, WORK_ARCHIVE_PATH, {
    signal: operation.signal,
    onProgress: operation.startPhase('downloading'),
  });
  if ((await files.computeMd5(WORK_ARCHIVE_PATH)) !== source.backup.expectedMd5) {
    throw new BackupError('damaged', 'The MD5 of the download differs from expectedMd5');
  }
}

async function getPageSize(reader: SqlExecutor): Promise<number | undefined> {
  const [row] = await reader.queryRows<{ page_size: number }>('PRAGMA page_size');
  return row?.page_size;
}

/** Gives a new retention period to the items in Trash that would be purged within a day. */
async function renewExpiredTrash(
  transaction: Transaction,
  retentionDays: number,
  now: Date,
): Promise<void> {
  const sortKey = new Date(now.getTime() - (retentionDays - 1) * DAY_MS).toISOString();
  for (;;) {
    const { items } = await selectTrashPage(transaction, { sortKey, id: '' }, TRASH_BATCH_SIZE);
    if (items.length === 0) return;
    await updateItems(transaction, items, { deletedAt: now.toISOString() });
  }
}

/** The changes to the extracted database that need no lock on the live one. */
async function prepareExtractedDatabase(
  { database, platform }: CoreServices,
  installedNames: InstalledNames,
  { trashRetentionDays }: Partial<Settings>,
): Promise<void> {
  const pageSize = await database.runRead(getPageSize);
  await runOnDatabaseFile(platform.databaseDriver, WORK_DATABASE_PATH, async (connection) => {
    // SQLite's backup API cannot write to a WAL database with another page size.
    if ((await getPageSize(connection)) !== pageSize) {
      await connection.executeScript(
        `PRAGMA journal_mode = DELETE; PRAGMA page_size = ${pageSize}; VACUUM;`,
      );
    }
    await executeTransaction(connection, async (transaction) => {
      await clearInstallState(transaction);
      await markAllItemsRestored(transaction);
      await applyInstalledNames(transaction, installedNames);
      if (trashRetentionDays) {
        await renewExpiredTrash(transaction, trashRetentionDays, platform.clock.getNow());
      }
    });
  });
}

/** An undo keeps new captures whether or not the safety copy has them. */
function isCaptureSave({ itemChanges, isImport }: DatabaseEvent): boolean {
  if (isImport || itemChanges.length === 0) return false;
  return itemChanges.every(({ previous, current }) => !previous && current?.type === 'capture');
}

/** The copy is made up to twice before the database is locked, and under the lock if still stale. */
async function swapWithSafetyCopy(
  core: CoreServices,
  settingsPatch: Partial<Settings>,
  selectKeptItemIds: (live: SqlExecutor) => Promise<string[]>,
): Promise<void> {
  const { database, platform } = core;
  const safetyCopy = {
    id: platform.generateId(),
    createdAt: platform.clock.getNow().toISOString(),
    previousSettings: buildUndoPatch(core.settings.getSettings(), settingsPatch),
  };
  const copyPath = getSafetyCopyPath(safetyCopy.id);
  let isCopyStale = false;
  const unsubscribe = database.addChangeListener((event) => {
    if (!isCaptureSave(event)) isCopyStale = true;
  });

  function copyConcurrently(): Promise<void> {
    isCopyStale = false;
    return database.runConcurrent((connection) =>
      runWithPeriodicSync(platform.files, copyPath, () => connection.copyToFile(copyPath)),
    );
  }

  try {
    await copyConcurrently();
    if (isCopyStale) {
      // The periodic sync follows the file's size, so that must start at 0.
      await platform.files.deleteFile(copyPath);
      await copyConcurrently();
    }
    await swapDatabase(core, settingsPatch, async (live, incoming) => {
      if (isCopyStale) await live.copyToFile(copyPath);
      // Earlier copies stay, so that trying one backup after another cannot lose the original data.
      await copyRows(live, incoming, 'safety_copies');
      await copyRows(live, incoming, 'audio_holds', 'WHERE holder <> ?', [OPERATION_HOLDER]);
      await insertSafetyCopy(incoming, safetyCopy);
      await holdAudio(incoming, safetyCopy.id, await selectItemAudio(live));
      const keptItemIds = await selectKeptItemIds(live);
      await copyItems(live, incoming, keptItemIds, platform.generateId);
    });
  } finally {
    unsubscribe();
  }
}

/**
 * Verifies the archive, waits for confirmation and replaces the library.
 * `selectKeptItemIds` names the items created, reworded or reviewed since the restore was requested.
 */
export async function restoreArchive(
  core: CoreServices,
  operation: Operation,
  source: RestoreSource,
  selectKeptItemIds: (live: SqlExecutor) => Promise<string[]>,
): Promise<void> {
  const { platform, settings } = core;
  await runWithPeriodicSync(platform.files, WORK_ARCHIVE_PATH, () =>
    fetchArchive(platform, operation, source),
  );
  const archive = await unpackArchive(platform, operation.startPhase('verifying'));
  const { createdAt, deviceModel, counts, audioFiles } = archive.manifest;
  const ai = getAiPreview(settings.getSettings(), archive.settings);
  const replacedCounts = await core.database.runConcurrent(countItems);
  const options = await operation.waitForConfirmation({
    createdAt,
    deviceModel,
    counts,
    ai,
    replacedCounts,
  });

  operation.startPhase('replacing');
  const currentSettings = settings.getSettings();
  const settingsPatch: Partial<Settings> = {
    ...buildRestorePatch(currentSettings, archive.settings, options),
    // Postpones the daily upload, which would rotate out a backup that the user may try next.
    backupAttemptedAt: platform.clock.getNow().toISOString(),
    backupFailure: null,
    ...('backup' in source && {
      backupPauseReason: null,
      lastBackupAt: currentSettings.lastBackupAt ?? createdAt,
    }),
  };
  await prepareExtractedDatabase(core, await installAudio(core, audioFiles), settingsPatch);
  await swapWithSafetyCopy(core, settingsPatch, selectKeptItemIds);
}
