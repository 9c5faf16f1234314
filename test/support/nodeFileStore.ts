import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statfsSync, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/types/files';

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function prepareDestination(path: string) {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function syncPath(path: string) {
    const handle = await open(resolvePath(path), 'r');
    await handle.sync().finally(() => handle.close());
  }

  return {
    async listFileNames(directoryPath) {
      if (!existsSync(resolvePath(directoryPath))) return [];
      const entries = await readdir(resolvePath(directoryPath), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
    async getFileInfo(filePath) {
      const stats = statSync(resolvePath(filePath), { throwIfNoEntry: false });
      if (!stats) return null;
      return { name: basename(filePath), sizeBytes: stats.size, modifiedAtMs: stats.mtimeMs };
    },
    async getAvailableBytes() {
      const { bavail, bsize } = statfsSync(rootDirectory);
      return bavail * bsize;
    },
    readText: (filePath) => readFile(resolvePath(filePath), 'utf8'),
    writeText: async (filePath, text) => writeFile(await prepareDestination(filePath), text),
    async openForReading(filePath) {
      const handle = await open(resolvePath(filePath), 'r');
      return {
        sizeBytes: (await handle.stat()).size,
        async readBytes(offset, length) {
          const bytes = new Uint8Array(length);
          const { bytesRead } = await handle.read(bytes, 0, length, offset);
          return bytes.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openForWriting(filePath) {
      const handle = await open(await prepareDestination(filePath), 'w');
      return { appendBytes: (bytes) => handle.writeFile(bytes), close: () => handle.close() };
    },
    moveFile: async (sourcePath, destinationPath) =>
      rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    copyFile: async (sourcePath, destinationPath) =>
      copyFile(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    syncFile: syncPath,
    syncDirectory: syncPath,
    deleteFile: (filePath) => rm(resolvePath(filePath), { force: true }),
    deleteDirectory: (path) => rm(resolvePath(path), { force: true, recursive: true }),
    async computeMd5(filePath) {
      const hash = createHash('md5');
      for await (const chunk of createReadStream(resolvePath(filePath))) hash.update(chunk);
      return hash.digest('hex');
    },
    getFileUri: async (filePath) => pathToFileURL(resolvePath(filePath)).href,
  };
}
