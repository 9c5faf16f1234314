import { BackupError, throwIfCancelled } from '@/services/backup/backupErrors';
import type { BackupStore, StoredBackup, TransferOptions } from '@/types/backup';
import type { FileReadHandle, FileStore, FileWriteHandle } from '@/types/files';

const DIRECTORY = 'backups';
const CHUNK_BYTES = 256 * 1024;

interface BackupRecord {
  sequence: number;
  backup: StoredBackup;
}

const getArchivePath = (id: string): string => `${DIRECTORY}/${id}.zip`;
const getRecordPath = (id: string): string => `${DIRECTORY}/${id}.json`;

async function copyContents(
  source: FileReadHandle,
  destination: FileWriteHandle,
  { signal, onProgress }: TransferOptions = {},
): Promise<void> {
  try {
    for (let offset = 0; offset < source.sizeBytes; offset += CHUNK_BYTES) {
      throwIfCancelled(signal);
      const chunk = await source.readBytes(offset, CHUNK_BYTES);
      await destination.appendBytes(chunk);
      onProgress?.((offset + chunk.length) / source.sizeBytes);
    }
  } finally {
    await Promise.all([source.close(), destination.close()]);
  }
}

/** Keeps each archive in `storeFiles`, beside a JSON record that is written last. */
export function createDirectoryBackupStore(
  appFiles: FileStore,
  storeFiles: FileStore,
): BackupStore {
  async function readRecords(): Promise<BackupRecord[]> {
    const fileNames = await storeFiles.listFileNames(DIRECTORY);
    const records: BackupRecord[] = [];
    for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
      records.push(JSON.parse(await storeFiles.readText(`${DIRECTORY}/${fileName}`)));
    }
    return records.sort((a, b) => b.sequence - a.sequence);
  }

  async function publishRecord(backup: StoredBackup): Promise<void> {
    const [newestRecord] = await readRecords();
    const record: BackupRecord = { sequence: (newestRecord?.sequence ?? 0) + 1, backup };
    await storeFiles.writeText('record.partial', JSON.stringify(record));
    await storeFiles.moveFile('record.partial', getRecordPath(backup.id));
  }

  return {
    async upload(archivePath, metadata, options) {
      const id = crypto.randomUUID();
      const source = await appFiles.openForReading(archivePath);
      await copyContents(source, await storeFiles.openForWriting('archive.partial'), options);
      await storeFiles.moveFile('archive.partial', getArchivePath(id));
      const md5 = await storeFiles.computeMd5(getArchivePath(id));
      const backup = { ...metadata, id, md5, sizeBytes: source.sizeBytes };
      await publishRecord(backup);
      return backup;
    },
    list: async () => (await readRecords()).map((record) => record.backup),
    async download(id, destinationPath, options) {
      if (!(await storeFiles.getFileInfo(getRecordPath(id)))) {
        throw new BackupError('notFound', `No backup has id ${id}`);
      }
      const destination = await appFiles.openForWriting(destinationPath);
      await copyContents(await storeFiles.openForReading(getArchivePath(id)), destination, options);
    },
    async delete(id) {
      await storeFiles.deleteFile(getRecordPath(id));
      await storeFiles.deleteFile(getArchivePath(id));
    },
  };
}
