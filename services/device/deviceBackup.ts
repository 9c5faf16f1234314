import { OhAlso } from '@/modules/ohalso';
import { BackupError } from '@/services/backup/backupErrors';
import {
  createDriveBackupStore,
  fetchAccountAddress,
} from '@/services/backup/drive/drive.datasource';
import { DRIVE_ORIGIN, type DriveConnection } from '@/services/backup/drive/driveHttp';
import type { BackupAccount, BackupStore } from '@/types/backup';
import type { FileStore } from '@/types/files';
import type { Clock } from '@/types/system';

export function createDeviceBackup(
  files: FileStore,
  clock: Clock,
): { backupStore: BackupStore; backupAccount: BackupAccount } {
  // Kept for `signOut`, which must work offline. Each request asks Play services for its token.
  let lastToken: string | null = null;
  const connection: DriveConnection = {
    origin: DRIVE_ORIGIN,
    clock,
    async getToken() {
      lastToken = await OhAlso.getDriveToken();
      return lastToken;
    },
    clearToken: (token) => OhAlso.clearDriveToken(token),
  };

  return {
    backupStore: createDriveBackupStore(connection, files),
    backupAccount: {
      async signIn() {
        const token = await OhAlso.requestDriveToken().catch((error: unknown) => {
          throw new BackupError('signInFailed', 'requestDriveToken failed', { cause: error });
        });
        return token === null ? null : fetchAccountAddress(connection);
      },
      async signOut() {
        if (lastToken !== null) await OhAlso.clearDriveToken(lastToken);
        lastToken = null;
      },
    },
  };
}
