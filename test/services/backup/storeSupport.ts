import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDriveBackupStore } from '@/services/backup/drive/drive.datasource';
import { type DriveConnection, REQUEST_TIMEOUT_MS } from '@/services/backup/drive/driveHttp';
import { TRANSFER_CHUNK_BYTES } from '@/services/backup/drive/resumableUpload';
import { startDriveServer } from '@/test/support/driveServer';
import { createFakeDrive } from '@/test/support/fakeDrive';
import { createFakeClock } from '@/test/support/fakeSystem';
import { createNodeFileStore } from '@/test/support/nodeFileStore';
import { createTemporaryDirectory } from '@/test/support/testApp';
import type { BackupStore, TransferOptions } from '@/types/backup';
import type { FileStore } from '@/types/files';

export const THREE_CHUNK_BYTES = 2 * TRANSFER_CHUNK_BYTES + 1000;

export const SUMMARY = {
  createdAt: '2027-01-08T10:00:00.000Z',
  deviceModel: 'Pixel “9” 🔑',
  counts: { tasks: 2, memories: 1, captures: 0 },
};

interface UploadOptions extends TransferOptions {
  sizeBytes?: number;
  createdAt?: string;
}

function createStoreFixture(createStore: (files: FileStore) => BackupStore) {
  const directory = createTemporaryDirectory();
  const files = createNodeFileStore(directory);
  const store = createStore(files);
  return {
    store,
    async uploadArchive({ sizeBytes = 100, createdAt, ...options }: UploadOptions = {}) {
      writeFileSync(join(directory, 'upload.zip'), randomBytes(sizeBytes));
      const expectedMd5 = await files.computeMd5('upload.zip');
      const metadata = { ...SUMMARY, createdAt: createdAt ?? SUMMARY.createdAt, expectedMd5 };
      return store.upload('upload.zip', metadata, options);
    },
    async downloadMd5(id: string, options?: TransferOptions) {
      await store.download(id, 'download.zip', options);
      return files.computeMd5('download.zip');
    },
  };
}

export async function createDirectoryFixture() {
  return createStoreFixture(
    (files) => createFakeDrive(files, createTemporaryDirectory()).backupStore,
  );
}

/** Back-off delays are recorded and skipped. Request timeouts follow `clock`. */
export async function createDriveFixture() {
  const server = await startDriveServer();
  const clock = createFakeClock();
  const backoffDelaysMs: number[] = [];
  const clearedTokens: string[] = [];
  const connection: DriveConnection = {
    origin: server.origin,
    clock: {
      startTimer(callback, delayMs) {
        if (delayMs === REQUEST_TIMEOUT_MS) return clock.startTimer(callback, delayMs);
        backoffDelaysMs.push(delayMs);
        const immediate = setImmediate(callback);
        return () => clearImmediate(immediate);
      },
    },
    getToken: async () => `token-${clearedTokens.length}`,
    clearToken: async (token) => void clearedTokens.push(token),
  };
  const fixture = createStoreFixture((files) => createDriveBackupStore(connection, files));
  return { ...fixture, server, clock, connection, backoffDelaysMs, clearedTokens };
}
