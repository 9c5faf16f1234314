import { AUDIO_DIRECTORY } from '@/constants/storage';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import type { CoreServices } from '@/services/coreServices';
import type { Transaction } from '@/services/database/database';
import { selectItems } from '@/services/items/itemRead.repository';
import { ITEM_TYPES } from '@/services/items/itemTables';
import { updateItems } from '@/services/items/itemWrite.repository';
import type { Platform } from '@/types/platform';
import { splitIntoBatches } from '@/utils/batches';

import { holdOperationAudio } from '../audioHolding';
import { WORK_AUDIO_DIRECTORY } from '../backupPaths';

/** Concurrent fsync calls share one commit of the file system's journal. */
const CONCURRENT_SYNC_COUNT = 16;

/** Maps a name in the archive to the name under which that recording is installed. */
export type InstalledNames = Map<string, string>;

/** A different local file of the same name must survive for an undo, so the new one is renamed. */
async function chooseInstalledName({ files, generateId }: Platform, name: string): Promise<string> {
  const localPath = getAudioFilePath(name);
  if (!(await files.getFileInfo(localPath))) return name;
  const [archivedMd5, localMd5] = await Promise.all([
    files.computeMd5(`${WORK_AUDIO_DIRECTORY}/${name}`),
    files.computeMd5(localPath),
  ]);
  return archivedMd5 === localMd5 ? name : name.replace(/^[^.]+/, generateId());
}

async function syncExtractedAudio({ files }: Platform, names: string[]): Promise<void> {
  for (const batch of splitIntoBatches(names, CONCURRENT_SYNC_COUNT)) {
    await Promise.all(batch.map((name) => files.syncFile(`${WORK_AUDIO_DIRECTORY}/${name}`)));
  }
}

/**
 * Durably adds the extracted recordings to the audio directory without touching any file there.
 * The live database holds each one first, so after a kill it is deleted and not adopted.
 */
export async function installAudio(core: CoreServices, names: string[]): Promise<InstalledNames> {
  const { platform } = core;
  await holdOperationAudio(core, names);
  const installedNames: InstalledNames = new Map();
  const missingPathsByName = new Map<string, string>();
  for (const name of new Set(names)) {
    const installedName = await chooseInstalledName(platform, name);
    const installedPath = getAudioFilePath(installedName);
    if (installedName !== name) await holdOperationAudio(core, [installedName]);
    if (!(await platform.files.getFileInfo(installedPath)))
      missingPathsByName.set(name, installedPath);
    installedNames.set(name, installedName);
  }
  // The other recordings are discarded, and their fsync calls would only delay those of saves.
  await syncExtractedAudio(platform, [...missingPathsByName.keys()]);
  for (const [name, installedPath] of missingPathsByName) {
    await platform.files.moveFile(`${WORK_AUDIO_DIRECTORY}/${name}`, installedPath);
  }
  if (names.length > 0) await platform.files.syncDirectory(AUDIO_DIRECTORY);
  return installedNames;
}

export async function applyInstalledNames(
  transaction: Transaction,
  installedNames: InstalledNames,
): Promise<void> {
  for (const [name, installedName] of installedNames) {
    if (installedName === name) continue;
    for (const type of ITEM_TYPES) {
      const items = await selectItems(transaction, type, 'WHERE audio_path = ?', [name]);
      await updateItems(transaction, items, { audioPath: installedName });
    }
  }
}
