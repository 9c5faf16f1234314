import { createDirectoryBackupStore } from '@/dev/backup/directoryBackupStore';
import type { BackupAccount } from '@/types/backup';
import type { FileStore } from '@/types/files';

import { createNodeFileStore } from './nodeFileStore';

export const TEST_ACCOUNT = 'sam@example.com';

/** Platforms that share `driveDirectory` see the same backups. */
export function createFakeDrive(files: FileStore, driveDirectory: string) {
  const backupAccount: BackupAccount = {
    signIn: async () => TEST_ACCOUNT,
    signOut: async () => {},
  };
  return {
    backupAccount,
    backupStore: createDirectoryBackupStore(files, createNodeFileStore(driveDirectory)),
  };
}
