import { HOUR_MS } from '@/constants/time';
import type { CoreServices } from '@/services/coreServices';
import { hasElapsed } from '@/utils/elapsedTime';

// The receiving app can still be reading the file after the share sheet has closed.
const SHARED_FILE_LIFETIME_MS = HOUR_MS;

/** Deletes the expired files in `directoryPath`, which holds files written for the share sheet. */
export async function deleteExpiredSharedFiles(
  { platform: { files, clock } }: CoreServices,
  directoryPath: string,
): Promise<void> {
  for (const fileName of await files.listFileNames(directoryPath)) {
    const filePath = `${directoryPath}/${fileName}`;
    const fileInfo = await files.getFileInfo(filePath);
    if (fileInfo && hasElapsed(fileInfo.modifiedAtMs, SHARED_FILE_LIFETIME_MS, clock.getNow())) {
      await files.deleteFile(filePath);
    }
  }
}
