/** Items outside Trash. `captures` counts only unsorted ones. */
export interface ItemCounts {
  tasks: number;
  memories: number;
  captures: number;
}

export interface BackupSummary {
  createdAt: string;
  deviceModel: string;
  counts: ItemCounts;
}

/** Stored beside an archive, so that a listing needs no download. */
export interface BackupMetadata extends BackupSummary {
  /** MD5 of the archive, computed on the phone before the upload. */
  expectedMd5: string;
}

export interface StoredBackup extends BackupMetadata {
  id: string;
  sizeBytes: number;
  /** MD5 of the stored bytes, computed by the store. */
  md5: string;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Remote storage for archives. Paths are `FileStore` paths. Failures are `BackupError`. */
export interface BackupStore {
  upload(
    archivePath: string,
    metadata: BackupMetadata,
    options?: TransferOptions,
  ): Promise<StoredBackup>;
  /** Last uploaded first, whatever the clocks of the uploading phones said. */
  list(signal?: AbortSignal): Promise<StoredBackup[]>;
  download(id: string, destinationPath: string, options?: TransferOptions): Promise<void>;
  /** No-op when the backup does not exist. */
  delete(id: string, signal?: AbortSignal): Promise<void>;
}

export interface BackupAccount {
  /** Asks for consent when needed. Resolves to the email address, or null when cancelled. */
  signIn(): Promise<string | null>;
  /** Does not revoke consent, because Drive would then delete the backups. */
  signOut(): Promise<void>;
}
