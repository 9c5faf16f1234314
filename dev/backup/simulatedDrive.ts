import { BackupError, throwIfCancelled } from '@/services/backup/backupErrors';
import type { BackupAccount, BackupStore, TransferOptions } from '@/types/backup';
import type { FileStore } from '@/types/files';
import type { Network } from '@/types/system';
import type { StoreApi } from 'zustand/vanilla';

import { createDirectoryBackupStore } from './directoryBackupStore';
import { createBrowserFileStore } from '../platform/browserFileStore';
import { createPersistedStore } from '../platform/browserStorage';

/** Outside the app's directories, so that it survives a reinstall. */
const DRIVE_DIRECTORY = 'drive';
const TEST_ACCOUNT = 'sam@example.com';
const SLOW_STEP_COUNT = 100;
const SLOW_STEP_MS = 200;

export type DriveBehavior = 'normal' | 'slow' | 'uploadFails' | 'full' | 'consentLost';

export interface SimulatedDrive {
  store: StoreApi<{ behavior: DriveBehavior }>;
  backupStore: BackupStore;
  backupAccount: BackupAccount;
  deleteAllBackups(): Promise<void>;
}

export function createSimulatedDrive(files: FileStore, network: Network): SimulatedDrive {
  const directory = createDirectoryBackupStore(files, createBrowserFileStore(DRIVE_DIRECTORY));
  const store = createPersistedStore<{ behavior: DriveBehavior }>('phone', 'drive', {
    behavior: 'normal',
  });
  const hasBehavior = (behavior: DriveBehavior): boolean => store.getState().behavior === behavior;

  async function assertReachable(): Promise<void> {
    if (!(await network.getState()).isOnline) throw new BackupError('network', 'Airplane mode');
    if (hasBehavior('consentLost')) throw new BackupError('consentLost', 'Simulated failure');
  }

  async function delayTransfer({ signal, onProgress }: TransferOptions = {}): Promise<void> {
    for (let stepIndex = 0; stepIndex < SLOW_STEP_COUNT && hasBehavior('slow'); stepIndex++) {
      throwIfCancelled(signal);
      onProgress?.(stepIndex / SLOW_STEP_COUNT);
      await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_MS));
    }
  }

  return {
    store,
    backupStore: {
      async upload(archivePath, metadata, options) {
        await delayTransfer(options);
        await assertReachable();
        if (hasBehavior('uploadFails')) throw new BackupError('network', 'Simulated failure');
        if (hasBehavior('full')) throw new BackupError('driveFull', 'Simulated failure');
        return directory.upload(archivePath, metadata, options);
      },
      async list() {
        await assertReachable();
        return directory.list();
      },
      async download(id, destinationPath, options) {
        await delayTransfer(options);
        await assertReachable();
        await directory.download(id, destinationPath, options);
      },
      async delete(id) {
        await assertReachable();
        await directory.delete(id);
      },
    },
    backupAccount: {
      async signIn() {
        if (hasBehavior('consentLost')) store.setState({ behavior: 'normal' });
        await assertReachable();
        return TEST_ACCOUNT;
      },
      signOut: async () => undefined,
    },
    async deleteAllBackups() {
      for (const { id } of await directory.list()) await directory.delete(id);
    },
  };
}
