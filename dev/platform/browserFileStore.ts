import type { FileStore } from '@/types/files';
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { SimulatedDisk } from './simulatedDisk';

export interface BrowserFileStore extends FileStore {
  readBlob(filePath: string): Promise<File>;
  readAllBytes(filePath: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBlob(filePath: string, blob: Blob): Promise<void>;
}

/** Chromium implements `move`, but the DOM typings omit it. */
type MovableFileHandle = FileSystemFileHandle & {
  move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
};

const TEMPORARY_DIRECTORY = '.temporary';

function splitPath(path: string): { directoryPath: string; name: string } {
  const nameIndex = path.lastIndexOf('/') + 1;
  return { directoryPath: path.slice(0, nameIndex), name: path.slice(nameIndex) };
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Files under `rootDirectoryName` in the origin private file system. */
export function createBrowserFileStore(
  rootDirectoryName: string,
  disk?: SimulatedDisk,
): BrowserFileStore {
  async function getDirectory(path: string, create = false): Promise<FileSystemDirectoryHandle> {
    let directory = await navigator.storage.getDirectory();
    for (const name of [rootDirectoryName, ...path.split('/').filter(Boolean)]) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  async function getFileHandle(filePath: string, create = false): Promise<MovableFileHandle> {
    const { directoryPath, name } = splitPath(filePath);
    const directory = await getDirectory(directoryPath, create);
    return (await directory.getFileHandle(name, { create })) as MovableFileHandle;
  }

  async function createWritable(filePath: string): Promise<FileSystemWritableFileStream> {
    disk?.assertHasSpace();
    return (await getFileHandle(filePath, true)).createWritable();
  }

  async function readBlob(filePath: string): Promise<File> {
    return (await getFileHandle(filePath)).getFile();
  }

  async function readAllBytes(filePath: string): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(await (await readBlob(filePath)).arrayBuffer());
  }

  async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const { directoryPath, name } = splitPath(destinationPath);
    const source = await getFileHandle(sourcePath);
    await source.move(await getDirectory(directoryPath, true), name);
  }

  /** Publishes by rename, so a reader never sees the file empty. */
  async function writeBlob(filePath: string, blob: Blob): Promise<void> {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`;
    const writable = await createWritable(temporaryPath);
    await writable.write(blob);
    await writable.close();
    await moveFile(temporaryPath, filePath);
  }

  async function deleteEntry(path: string): Promise<void> {
    const { directoryPath, name } = splitPath(path);
    const directory = await getDirectory(directoryPath).catch(ignoreNotFound);
    await directory?.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
  }

  return {
    readBlob,
    readAllBytes,
    writeBlob,
    moveFile,
    async listFileNames(directoryPath) {
      const directory = await getDirectory(directoryPath).catch(ignoreNotFound);
      const fileNames: string[] = [];
      for await (const { kind, name } of directory?.values() ?? []) {
        // Chromium buffers an open writable stream in a sibling .crswap file.
        if (kind === 'file' && !name.endsWith('.crswap')) fileNames.push(name);
      }
      return fileNames;
    },
    async getFileInfo(filePath) {
      const file = await readBlob(filePath).catch(ignoreNotFound);
      return file && { name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified };
    },
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    readText: async (filePath) => (await readBlob(filePath)).text(),
    writeText: (filePath, text) => writeBlob(filePath, new Blob([text])),
    async openForReading(filePath) {
      const file = await readBlob(filePath);
      return {
        sizeBytes: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: async () => undefined,
      };
    },
    async openForWriting(filePath) {
      const writable = await createWritable(filePath);
      return {
        async appendBytes(bytes) {
          disk?.assertHasSpace();
          await writable.write(bytes.slice());
        },
        close: () => writable.close(),
      };
    },
    copyFile: async (sourcePath, destinationPath) =>
      writeBlob(destinationPath, await readBlob(sourcePath)),
    // The browser decides when its file system writes to the disk.
    syncFile: async () => undefined,
    syncDirectory: async () => undefined,
    deleteFile: deleteEntry,
    deleteDirectory: deleteEntry,
    computeMd5: async (filePath) => bytesToHex(md5(await readAllBytes(filePath))),
    getFileUri: async (filePath) => URL.createObjectURL(await readBlob(filePath)),
  };
}
