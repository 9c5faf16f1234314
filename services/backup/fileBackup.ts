import dayjs from 'dayjs';

import type { CoreServices } from '@/services/coreServices';

import { SHARED_ARCHIVE_DIRECTORY, WORK_ARCHIVE_PATH } from './backupPaths';
import { writeArchive } from './format/archiveWriter';
import type { Operation } from './operationRunner';

/** Writes an archive for the share sheet and resolves to its path. */
export async function writeBackupFile(core: CoreServices, operation: Operation): Promise<string> {
  const { files } = core.platform;
  await files.deleteDirectory(SHARED_ARCHIVE_DIRECTORY);
  const { createdAt } = await writeArchive(core, operation);
  const fileName = `ohalso-backup-${dayjs(createdAt).format('YYYY-MM-DD-HHmm')}.zip`;
  const filePath = `${SHARED_ARCHIVE_DIRECTORY}/${fileName}`;
  await files.moveFile(WORK_ARCHIVE_PATH, filePath);
  return filePath;
}
