import { z } from 'zod/v3';

import type { BackupStore, StoredBackup, TransferOptions } from '@/types/backup';
import type { FileStore, FileWriteHandle } from '@/types/files';
import { parseJson } from '@/utils/json';

import { BackupError, isBackupError } from '../backupErrors';
import { summaryFields } from '../summary.schema';
import { type DriveConnection, parseBody, sendWithRetries } from './driveHttp';
import { TRANSFER_CHUNK_BYTES, uploadResumably } from './resumableUpload';

const APP_DATA_FOLDER = 'appDataFolder';
const FILE_FIELDS = 'id,size,md5Checksum,description';

const fileSchema = z.object({
  id: z.string(),
  size: z.string().optional(),
  md5Checksum: z.string().optional(),
  description: z.string().optional(),
});
const pageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });
const aboutSchema = z.object({ user: z.object({ emailAddress: z.string() }) });
const metadataSchema = z.object({ ...summaryFields, expectedMd5: z.string() });

/** Null for a file that is not a backup. */
function convertFile(file: z.infer<typeof fileSchema>): StoredBackup | null {
  const metadata = parseJson(metadataSchema, file.description ?? '');
  if (!metadata || !file.md5Checksum) return null;
  return { ...metadata, id: file.id, sizeBytes: Number(file.size), md5: file.md5Checksum };
}

function getFilePath(id: string): string {
  return `/drive/v3/files/${encodeURIComponent(id)}`;
}

/** Requests one range at a time, so memory use is constant and a retry repeats one chunk. */
async function downloadRanges(
  connection: DriveConnection,
  id: string,
  output: FileWriteHandle,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  let offset = 0;
  let sizeBytes: number;
  do {
    const { headers, body } = await sendWithRetries(connection, {
      method: 'GET',
      path: `${getFilePath(id)}?alt=media`,
      headers: { Range: `bytes=${offset}-${offset + TRANSFER_CHUNK_BYTES - 1}` },
      signal,
    });
    if (body.length === 0) throw new BackupError('unavailable', `Empty range at offset ${offset}`);
    // Without Content-Range, the body is the whole file.
    sizeBytes = Number(headers.get('Content-Range')?.split('/')[1] ?? body.length);
    await output.appendBytes(body);
    offset += body.length;
    onProgress?.(offset / sizeBytes);
  } while (offset < sizeBytes);
}

export async function fetchAccountAddress(connection: DriveConnection): Promise<string> {
  const path = '/drive/v3/about?fields=user(emailAddress)';
  const response = await sendWithRetries(connection, { method: 'GET', path });
  return parseBody(aboutSchema, response).user.emailAddress;
}

/** A `BackupStore` in the app-private folder of Google Drive, through the Drive API v3. */
export function createDriveBackupStore(connection: DriveConnection, files: FileStore): BackupStore {
  return {
    async upload(archivePath, metadata, options) {
      const source = await files.openForReading(archivePath);
      const response = await uploadResumably(connection, {
        ...options,
        source,
        responseFields: FILE_FIELDS,
        resource: {
          name: `ohalso-backup-${metadata.createdAt}.zip`,
          parents: [APP_DATA_FOLDER],
          // Not `appProperties`, which limits each value to 124 bytes.
          description: JSON.stringify(metadata),
        },
      }).finally(() => source.close());
      const backup = convertFile(parseBody(fileSchema, response));
      if (!backup) throw new BackupError('uploadCorrupted', 'No description or md5Checksum');
      return backup;
    },

    async list(signal) {
      const backups: StoredBackup[] = [];
      let pageToken: string | undefined;
      do {
        const query = new URLSearchParams({
          spaces: APP_DATA_FOLDER,
          orderBy: 'createdTime desc',
          fields: `nextPageToken,files(${FILE_FIELDS})`,
          ...(pageToken && { pageToken }),
        });
        const path = `/drive/v3/files?${query.toString()}`;
        const response = await sendWithRetries(connection, { method: 'GET', path, signal });
        const page = parseBody(pageSchema, response);
        backups.push(...page.files.flatMap((file) => convertFile(file) ?? []));
        pageToken = page.nextPageToken;
      } while (pageToken);
      return backups;
    },

    async download(id, destinationPath, options = {}) {
      const output = await files.openForWriting(destinationPath);
      await downloadRanges(connection, id, output, options).finally(() => output.close());
    },

    async delete(id, signal) {
      try {
        await sendWithRetries(connection, { method: 'DELETE', path: getFilePath(id), signal });
      } catch (error) {
        if (!isBackupError(error, 'notFound')) throw error;
      }
    },
  };
}
