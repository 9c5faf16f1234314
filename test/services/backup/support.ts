import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import type { OperationPhase } from '@/services/backup/operationRunner';
import {
  type ConfirmOptions,
  confirmRestore,
  createPickedFile,
} from '@/test/support/backupActions';
import { createFakeDrive } from '@/test/support/fakeDrive';
import { createTemporaryDirectory, createTestApp, type TestApp } from '@/test/support/testApp';

/** Connects an install that shares the Drive of `otherApp`, or has an empty Drive. */
export async function createConnectedApp(otherApp?: TestApp) {
  const app = await createTestApp({
    configurePlatform(platform) {
      if (!otherApp) return;
      const driveDirectory = join(otherApp.rootDirectory, 'drive');
      Object.assign(platform, createFakeDrive(platform.files, driveDirectory));
    },
  });
  await app.services.backup.connectDrive();
  await app.services.processPendingWork();
  return app;
}

/** Work files, safety copies and shared archives. */
export function listBackupFiles({ rootDirectory }: TestApp) {
  const paths = readdirSync(rootDirectory, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => /^backup\/.*\./.test(path));
}

/** Resolves to the absolute path of a copy of the shared archive. */
export async function saveArchive(app: TestApp) {
  await app.services.backup.saveBackupFile();
  const archivePath = join(createTemporaryDirectory(), 'backup.zip');
  const { filePath } = app.platform.sharing.sharedFiles.at(-1)!;
  copyFileSync(join(app.rootDirectory, filePath), archivePath);
  return archivePath;
}

export function readArchivedDatabase(archivePath: string) {
  return Buffer.from(unzipSync(readFileSync(archivePath))['ohalso.db']);
}

export function restoreFile(app: TestApp, archivePath: string, options?: ConfirmOptions) {
  const { backup } = app.services;
  const file = createPickedFile(archivePath, app.rootDirectory);
  return confirmRestore(backup, backup.restoreFromFile(file), options);
}

export async function restoreNewestBackup({ services: { backup } }: TestApp) {
  const [newestBackup] = await backup.listBackups();
  await confirmRestore(backup, backup.restoreFromDrive(newestBackup!));
}

/** An install with one task named `title` and one voice note. */
export async function createAppWithItems(title: string) {
  const app = await createTestApp();
  await app.addTask(title);
  await app.addVoiceCapture();
  return app;
}

export function waitForPhase({ services: { backup } }: TestApp, phase: OperationPhase) {
  return new Promise<void>((resolve) => {
    backup.addActivityListener(() => {
      if (backup.getActivity()?.phase === phase) resolve();
    });
  });
}
