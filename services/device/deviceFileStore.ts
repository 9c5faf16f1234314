import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { OhAlso } from '@/modules/ohalso';
import type { FileStore } from '@/types/files';

/** `Paths.document` is Android's `filesDir`, which the Kotlin module also uses. */
export function resolveFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

/** Resolves `filePath` and creates its parent directories. */
export function prepareDestination(filePath: string): File {
  const file = resolveFile(filePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createDeviceFileStore(): FileStore {
  return {
    async listFileNames(directoryPath) {
      const directory = new Directory(Paths.document, directoryPath);
      if (!directory.exists) return [];
      return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : []));
    },
    async getFileInfo(filePath) {
      const file = resolveFile(filePath);
      if (!file.exists) return null;
      return { name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 };
    },
    getAvailableBytes: async () => Paths.availableDiskSpace,
    readText: async (filePath) => resolveFile(filePath).text(),
    writeText: async (filePath, text) => prepareDestination(filePath).write(text),
    async openForReading(filePath) {
      const file = resolveFile(filePath);
      const handle = file.open(FileMode.ReadOnly);
      return {
        sizeBytes: file.size,
        async readBytes(offset, length) {
          // Synchronous, so that a concurrent read cannot move the offset first.
          handle.offset = offset;
          return handle.readBytesSync(length);
        },
        close: async () => handle.close(),
      };
    },
    async openForWriting(filePath) {
      const file = prepareDestination(filePath);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        appendBytes: (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    moveFile: async (sourcePath, destinationPath) =>
      resolveFile(sourcePath).move(prepareDestination(destinationPath), { overwrite: true }),
    copyFile: async (sourcePath, destinationPath) =>
      resolveFile(sourcePath).copy(prepareDestination(destinationPath), { overwrite: true }),
    // expo-file-system has no fsync.
    syncFile: (filePath) => OhAlso.syncFile(filePath),
    syncDirectory: (directoryPath) => OhAlso.syncDirectory(directoryPath),
    // expo-file-system deletes synchronously, which would block the JavaScript thread.
    deleteFile: (filePath) => OhAlso.deleteFile(filePath),
    deleteDirectory: (directoryPath) => OhAlso.deleteDirectory(directoryPath),
    computeMd5: async (filePath) => resolveFile(filePath).digest('MD5'),
    getFileUri: async (filePath) => resolveFile(filePath).uri,
  };
}
