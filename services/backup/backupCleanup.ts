import { DAY_MS } from '@/constants/time';
import { selectHolders } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';

import { releaseHolderAudio } from './audioHolding';
import { getSafetyCopyPath, SAFETY_COPY_DIRECTORY, WORK_DIRECTORY } from './backupPaths';
import { UNDO_PERIOD_DAYS } from './backupRules';
import { deleteSafetyCopies, selectSafetyCopies } from './restore/safetyCopy.repository';

/** Deletes expired copies, rows without a file and files without a row. Returns the remaining ids. */
async function pruneSafetyCopies({ database, platform }: CoreServices): Promise<string[]> {
  const { files, clock } = platform;
  const fileNames = await files.listFileNames(SAFETY_COPY_DIRECTORY);
  const filePaths = fileNames.map((fileName) => `${SAFETY_COPY_DIRECTORY}/${fileName}`);
  const copies = await database.runRead(selectSafetyCopies);
  // Not `hasElapsed`, for which a clock that was set back would expire every copy.
  const cutoffMs = clock.getNow().getTime() - UNDO_PERIOD_DAYS * DAY_MS;
  const keptIds = copies
    .filter((copy) => Date.parse(copy.createdAt) > cutoffMs)
    .map((copy) => copy.id)
    .filter((id) => filePaths.includes(getSafetyCopyPath(id)));

  const keptPaths = keptIds.map(getSafetyCopyPath);
  for (const filePath of filePaths) {
    if (!keptPaths.includes(filePath)) await files.deleteFile(filePath);
  }
  const obsoleteIds = copies.map((copy) => copy.id).filter((id) => !keptIds.includes(id));
  if (obsoleteIds.length > 0) {
    await database.runTransaction((writer) => deleteSafetyCopies(writer, obsoleteIds));
  }
  return keptIds;
}

async function releaseObsoleteHolds(core: CoreServices, safetyCopyIds: string[]): Promise<void> {
  for (const holder of await core.database.runRead(selectHolders)) {
    if (!safetyCopyIds.includes(holder)) await releaseHolderAudio(core, holder);
  }
}

/**
 * Deletes whatever finished, failed or killed operations left behind. Only the live database determines
 * what is still needed, so this is correct on either side of a swap. No operation may be running.
 */
export async function deleteObsoleteFiles(core: CoreServices): Promise<void> {
  await core.platform.files.deleteDirectory(WORK_DIRECTORY);
  await releaseObsoleteHolds(core, await pruneSafetyCopies(core));
}
