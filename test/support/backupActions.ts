import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { BackupService } from '@/services/backup/backup.service';
import type { RestorePreview } from '@/services/backup/operationRunner';
import type { PickedFile } from '@/types/files';

/** The file at `absolutePath`, as the picker gives it to the app under `rootDirectory`. */
export function createPickedFile(absolutePath: string, rootDirectory: string): PickedFile {
  return {
    name: basename(absolutePath),
    sizeBytes: statSync(absolutePath).size,
    async copyTo(destinationPath) {
      mkdirSync(dirname(join(rootDirectory, destinationPath)), { recursive: true });
      copyFileSync(absolutePath, join(rootDirectory, destinationPath));
    },
  };
}

export interface ConfirmOptions {
  includesAiSettings?: boolean;
  /** Runs while the restore waits for its confirmation. */
  onPreview?: (preview: RestorePreview) => unknown;
}

/** Confirms the started `restore` when it asks, and waits for it to finish. */
export function confirmRestore(
  backup: BackupService,
  restore: Promise<void>,
  { includesAiSettings = false, onPreview }: ConfirmOptions = {},
) {
  const unsubscribe = backup.addActivityListener(async () => {
    const confirmation = backup.getActivity()?.confirmation;
    if (!confirmation) return;
    await onPreview?.(confirmation.preview);
    confirmation.confirmRestore({ includesAiSettings });
  });
  return restore.finally(unsubscribe);
}
