export interface FileInfo {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileReadHandle {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriteHandle {
  appendBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private storage (`filesDir` on Android). Paths are relative and `/`-separated.
 * Functions that write a file create its parent directories and replace an existing file.
 */
export interface FileStore {
  /** Files directly inside `directoryPath`; empty when the directory does not exist. */
  listFileNames(directoryPath: string): Promise<string[]>;
  getFileInfo(filePath: string): Promise<FileInfo | null>;
  /** The free space on the volume that holds the files and the database. */
  getAvailableBytes(): Promise<number>;
  readText(filePath: string): Promise<string>;
  writeText(filePath: string, text: string): Promise<void>;
  openForReading(filePath: string): Promise<FileReadHandle>;
  openForWriting(filePath: string): Promise<FileWriteHandle>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Writes the file's cached content to the disk. The file may be open for writing. */
  syncFile(filePath: string): Promise<void>;
  /** Makes the moves into an existing directory durable. */
  syncDirectory(directoryPath: string): Promise<void>;
  /** No-op when the file does not exist. */
  deleteFile(filePath: string): Promise<void>;
  /** Recursive. No-op when the directory does not exist. */
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Lowercase hexadecimal digest. */
  computeMd5(filePath: string): Promise<string>;
  /** A URI that a media player can load. */
  getFileUri(filePath: string): Promise<string>;
}

export interface PickedFile {
  /** Display name from the picker. Never used as a path. */
  name: string;
  sizeBytes: number;
  copyTo(destinationPath: string): Promise<void>;
}

/** The system file picker, share sheet and clipboard. */
export interface Sharing {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(filePath: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
