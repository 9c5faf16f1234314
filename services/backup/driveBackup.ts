import type { CoreServices } from '@/services/coreServices';
import type { ItemCounts, StoredBackup } from '@/types/backup';

import {
  completeBaseline,
  countItems,
  findBaselineBackupId,
  startBaseline,
} from './backup.repository';
import { BackupError } from './backupErrors';
import { WORK_ARCHIVE_PATH } from './backupPaths';
import {
  getPauseReason,
  isIntact,
  type PauseReason,
  selectObsoleteBackups,
  sumCounts,
} from './backupRules';
import { serializeSettings } from './format/archivedSettings';
import { writeArchive } from './format/archiveWriter';
import type { Operation } from './operationRunner';

/** Only `automatic` is skipped when nothing changed, and only `confirmed` is never paused. */
export type BackupMode = 'automatic' | 'manual' | 'confirmed';

export interface PausedOutcome {
  status: 'paused';
  reason: PauseReason;
  counts: ItemCounts;
  newestBackup: StoredBackup;
}

export type BackupOutcome = { status: 'uploaded' | 'unchanged' | 'empty' } | PausedOutcome;

async function deleteObsoleteBackups(
  { platform: { backupStore } }: CoreServices,
  uploaded: StoredBackup,
  signal: AbortSignal,
): Promise<void> {
  for (const { id } of selectObsoleteBackups(await backupStore.list(signal), uploaded)) {
    await backupStore.delete(id, signal);
  }
}

async function uploadLibrary(core: CoreServices, operation: Operation): Promise<BackupOutcome> {
  const { database, settings, crashLog } = core;
  const { backupStore, files } = core.platform;
  const { signal } = operation;

  const settingsJson = serializeSettings(settings.getSettings());
  await database.runTransaction((writer) => startBaseline(writer, settingsJson), {
    isSilent: true,
  });
  const summary = await writeArchive(core, operation);
  // The library can have been emptied since it was counted.
  if (sumCounts(summary.counts) === 0) return { status: 'empty' };

  const metadata = { ...summary, expectedMd5: await files.computeMd5(WORK_ARCHIVE_PATH) };
  const onProgress = operation.startPhase('uploading');
  const uploaded = await backupStore.upload(WORK_ARCHIVE_PATH, metadata, { signal, onProgress });

  // Whatever cannot be deleted now is deleted after the next upload.
  const reportFailure = (error: unknown): Promise<void> =>
    crashLog.reportError('backup.delete', error);
  if (!isIntact(uploaded)) {
    await backupStore.delete(uploaded.id, signal).catch(reportFailure);
    throw new BackupError('uploadCorrupted', `md5 ${uploaded.md5} is not ${metadata.expectedMd5}`);
  }
  await database.runTransaction((writer) => completeBaseline(writer, uploaded.id), {
    isSilent: true,
  });
  await deleteObsoleteBackups(core, uploaded, signal).catch(reportFailure);
  return { status: 'uploaded' };
}

/** An empty library is never uploaded in any mode, so it cannot rotate out a good backup. */
export async function backUpToDrive(
  core: CoreServices,
  operation: Operation,
  mode: BackupMode,
): Promise<BackupOutcome> {
  const backups = (await core.platform.backupStore.list(operation.signal)).filter(isIntact);
  const settings = core.settings.getSettings();
  const counts = await core.database.runConcurrent(countItems);

  if (mode === 'automatic') {
    const baselineId = await core.database.runRead((reader) =>
      findBaselineBackupId(reader, serializeSettings(settings)),
    );
    if (backups.some((backup) => backup.id === baselineId)) return { status: 'unchanged' };
  }
  const [newestBackup] = backups;
  const reason = newestBackup && getPauseReason(settings, counts, newestBackup);
  if (reason && mode !== 'confirmed') return { status: 'paused', reason, counts, newestBackup };
  return sumCounts(counts) === 0 ? { status: 'empty' } : uploadLibrary(core, operation);
}
