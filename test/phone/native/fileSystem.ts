// The native half of expo-file-system on a temporary directory. It fails where the Kotlin does.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** Android's `filesDir`. */
export const filesDirectory = fs.mkdtempSync(join(tmpdir(), 'ohalso-phone-'));

/** Stands for the APK's assets. `prebuild.test.ts` checks which files are embedded there. */
const ASSETS_DIRECTORY_URL = `${pathToFileURL('assets').href}/`;
const ASSET_ROOT_URI = 'asset:///';

class FileHandle {
  offset = 0;

  constructor(private readonly descriptor: number) {}

  readBytesSync(length: number) {
    const bytes = new Uint8Array(length);
    const byteCount = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += byteCount;
    return bytes.slice(0, byteCount);
  }

  async writeBytes(bytes: Uint8Array) {
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
  }
}

class FileSystemPath {
  readonly path: string;
  readonly assetUri: string | null;

  constructor(uri: string) {
    this.assetUri = uri.startsWith(ASSET_ROOT_URI) ? uri : null;
    this.path = fileURLToPath(uri.replace(ASSET_ROOT_URI, ASSETS_DIRECTORY_URL)).replace(/\/$/, '');
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  validatePath() {}

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends FileSystemPath {
  get uri() {
    return this.assetUri ?? pathToFileURL(this.path).href;
  }

  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  get lastModified() {
    return this.stats?.mtime.getTime() ?? null;
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode: string) {
    return new FileHandle(fs.openSync(this.path, mode === 'r' ? 'r' : 'r+'));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }

  async digest(algorithm: string) {
    return createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex');
  }

  async copy(destination: FileSystemFile, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(destination: FileSystemFile, options = {}) {
    await this.copy(destination, options);
    this.delete();
  }
}

class FileSystemDirectory extends FileSystemPath {
  get uri() {
    return this.assetUri ?? `${pathToFileURL(this.path).href}/`;
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    else if (!idempotent) throw new Error(`Directory ${this.path} already exists`);
  }

  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

export const fileSystemModule = {
  availableDiskSpace: 2 ** 30,
  bundleDirectory: 'asset://',
  documentDirectory: `${pathToFileURL(filesDirectory).href}/`,
  FileSystemFile,
  FileSystemDirectory,
};

/** Writes a file as Kotlin does, without the app's `FileStore`, and returns its path. */
export function writeNativeFile(
  directoryName: string,
  fileName: string,
  content: string | Uint8Array,
) {
  const filePath = join(filesDirectory, directoryName, fileName);
  fs.mkdirSync(dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return filePath;
}

export function deleteAllFiles() {
  fs.rmSync(filesDirectory, { recursive: true, force: true });
}
