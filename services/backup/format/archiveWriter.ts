import { ZipError } from '@/services/archive/zipErrors';
import {
  MAX_COMPRESSED_DATABASE_BYTES,
  writeZip,
  type ZipWriter,
} from '@/services/archive/zipWriter';
import { getAudioEntryName, getAudioFilePath } from '@/services/audio/audioFiles';
import { selectItemAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import { erasePurgedTerms } from '@/services/search/copyCleanup';
import type { BackupSummary, ItemCounts } from '@/types/backup';
import type { DatabaseDriver } from '@/types/database';
import type { FileStore } from '@/types/files';
import { runWithPeriodicSync } from '@/utils/periodicSync';

import { holdOperationAudio } from '../audioHolding';
import { clearInstallState, countItems } from '../backup.repository';
import { BackupError } from '../backupErrors';
import { WORK_ARCHIVE_PATH, WORK_DATABASE_PATH } from '../backupPaths';
import type { Operation } from '../operationRunner';
import { serializeSettings } from './archivedSettings';
import { findContentProblem, runOnDatabaseFile } from './databaseChecks';
import {
  ARCHIVE_FORMAT_VERSION,
  DATABASE_ENTRY_NAME,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  SETTINGS_ENTRY_NAME,
} from './manifest';

/**
 * Resolves to the snapshot's audio paths, which a purge cannot delete until the operation ends.
 * Deleting audio is an exclusive job, so none runs between the snapshot and the holds.
 */
function createSnapshot(core: CoreServices): Promise<string[]> {
  const { databaseDriver, files } = core.platform;
  return core.database.runConcurrent(async (connection) => {
    // The copy inherits this. It is temporary, so its commit needs no fsync.
    await connection.executeScript('PRAGMA synchronous = OFF');
    await runWithPeriodicSync(files, WORK_DATABASE_PATH, () =>
      connection.copyToFile(WORK_DATABASE_PATH),
    );
    const audioPaths = await runOnDatabaseFile(databaseDriver, WORK_DATABASE_PATH, selectItemAudio);
    await holdOperationAudio(core, audioPaths);
    return audioPaths;
  });
}

function prepareSnapshot(driver: DatabaseDriver): Promise<ItemCounts> {
  return runOnDatabaseFile(driver, WORK_DATABASE_PATH, async (snapshot) => {
    await clearInstallState(snapshot);
    // An archive that a restore would refuse must not replace a valid one.
    const problem = await findContentProblem(snapshot);
    if (problem) throw new BackupError('libraryDamaged', problem);
    await erasePurgedTerms(snapshot);
    return countItems(snapshot);
  });
}

/** A recording that is missing from the disk is left out, so that it cannot block every backup. */
async function addLibraryEntries(
  writer: ZipWriter,
  files: FileStore,
  audioPaths: string[],
  reportProgress: (fraction: number) => void,
): Promise<{ audioFiles: string[]; sizeBytes: number }> {
  const databaseFraction = audioPaths.length > 0 ? 0.5 : 1;
  const database = await files.openForReading(WORK_DATABASE_PATH);
  const audioFiles: string[] = [];
  let sizeBytes = 0;

  await writer.addFile(DATABASE_ENTRY_NAME, database, {
    isCompressed: database.sizeBytes <= MAX_COMPRESSED_DATABASE_BYTES,
    onChunk(byteCount) {
      sizeBytes += byteCount;
      reportProgress((databaseFraction * sizeBytes) / database.sizeBytes);
    },
  });
  for (const [index, audioPath] of audioPaths.entries()) {
    if (!(await files.getFileInfo(getAudioFilePath(audioPath)))) continue;
    const audio = await files.openForReading(getAudioFilePath(audioPath));
    await writer.addFile(getAudioEntryName(audioPath), audio, { isCompressed: false });
    audioFiles.push(audioPath);
    sizeBytes += audio.sizeBytes;
    reportProgress(databaseFraction + ((1 - databaseFraction) * (index + 1)) / audioPaths.length);
  }
  return { audioFiles, sizeBytes };
}

async function addManifest(writer: ZipWriter, manifest: Manifest): Promise<void> {
  // It names every recording, and deflating thousands of names would stall a save.
  const entry = writer.openEntry(MANIFEST_ENTRY_NAME, { isCompressed: false });
  await entry.appendBytes(new TextEncoder().encode(JSON.stringify(manifest, null, 2)));
  await entry.close();
}

/** Writes an archive of the library to `WORK_ARCHIVE_PATH`. */
export async function writeArchive(
  core: CoreServices,
  operation: Operation,
): Promise<BackupSummary> {
  const { clock, databaseDriver, device, files } = core.platform;
  const now = clock.getNow();
  const settingsJson = serializeSettings(core.settings.getSettings());
  const audioPaths = await createSnapshot(core);
  const counts = await prepareSnapshot(databaseDriver);
  const summary = { createdAt: now.toISOString(), deviceModel: device.model, counts };
  const reportProgress = operation.startPhase('packing');

  async function addEntries(writer: ZipWriter): Promise<void> {
    const library = await addLibraryEntries(writer, files, audioPaths, reportProgress);
    const manifest: Manifest = {
      app: 'OhAlso',
      version: ARCHIVE_FORMAT_VERSION,
      appVersion: device.appVersion,
      ...summary,
      dbFile: DATABASE_ENTRY_NAME,
      audioFiles: library.audioFiles,
      contentBytes: library.sizeBytes + new TextEncoder().encode(settingsJson).length,
    };
    await writer.addText(SETTINGS_ENTRY_NAME, settingsJson);
    await addManifest(writer, manifest);
  }

  try {
    await runWithPeriodicSync(files, WORK_ARCHIVE_PATH, () =>
      writeZip(files, WORK_ARCHIVE_PATH, now, addEntries),
    );
  } catch (error) {
    if (error instanceof ZipError) throw new BackupError('libraryTooLarge', error.message);
    throw error;
  }
  return summary;
}
