import type { TransferOptions } from '@/types/backup';
import type { FileReadHandle } from '@/types/files';

import { BackupError, isBackupError } from '../backupErrors';
import {
  type DriveConnection,
  type DriveResponse,
  RESUME_INCOMPLETE_STATUS,
  retryWithBackoff,
  sendRequest,
  sendWithRetries,
} from './driveHttp';

/** Drive requires a multiple of 256 KiB. */
export const TRANSFER_CHUNK_BYTES = 8 * 256 * 1024;

const MAX_SESSION_COUNT = 3;

interface Upload extends TransferOptions {
  source: FileReadHandle;
  /** The Drive `File` resource to create. */
  resource: object;
  /** The fields of that resource to return in the final response. */
  responseFields: string;
}

/** Resolves to the path and query of the session. */
async function startSession(
  connection: DriveConnection,
  { source, resource, responseFields, signal }: Upload,
): Promise<string> {
  const { headers } = await sendWithRetries(connection, {
    method: 'POST',
    path: `/upload/drive/v3/files?uploadType=resumable&fields=${responseFields}`,
    headers: {
      'Content-Type': 'application/json; charset=UTF-8',
      'X-Upload-Content-Type': 'application/zip',
      'X-Upload-Content-Length': String(source.sizeBytes),
    },
    body: JSON.stringify(resource),
    signal,
  });
  const location = headers.get('Location');
  if (!location?.startsWith(`${connection.origin}/`)) {
    throw new BackupError('unavailable', `Location is not under ${connection.origin}`);
  }
  return location.slice(connection.origin.length);
}

/** The byte count that a 308 response confirms, which can be less than was sent. */
function getConfirmedByteCount({ headers }: DriveResponse): number {
  const lastByteIndex = /^bytes=0-(\d+)$/.exec(headers.get('Range') ?? '')?.[1];
  return lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
}

async function runSession(connection: DriveConnection, upload: Upload): Promise<DriveResponse> {
  const { source, signal, onProgress } = upload;
  const path = await startSession(connection, upload);
  let offset = 0;

  function putRange(range: string, body: Uint8Array<ArrayBuffer>): Promise<DriveResponse> {
    const headers = { 'Content-Range': `bytes ${range}/${source.sizeBytes}` };
    return sendRequest(connection, { method: 'PUT', path, headers, body, signal });
  }

  async function sendNextChunk(isRetry: boolean): Promise<DriveResponse> {
    if (isRetry) {
      const statusResponse = await putRange('*', new Uint8Array());
      if (statusResponse.status !== RESUME_INCOMPLETE_STATUS) return statusResponse;
      offset = getConfirmedByteCount(statusResponse);
    }
    const chunk = (await source.readBytes(offset, TRANSFER_CHUNK_BYTES)) as Uint8Array<ArrayBuffer>;
    const response = await putRange(`${offset}-${offset + chunk.length - 1}`, chunk);
    if (response.status === RESUME_INCOMPLETE_STATUS && getConfirmedByteCount(response) <= offset) {
      throw new BackupError('unavailable', `Upload made no progress at offset ${offset}`);
    }
    return response;
  }

  for (;;) {
    const response = await retryWithBackoff(connection, signal, sendNextChunk);
    const isComplete = response.status !== RESUME_INCOMPLETE_STATUS;
    offset = isComplete ? source.sizeBytes : getConfirmedByteCount(response);
    onProgress?.(offset / source.sizeBytes);
    if (isComplete) return response;
  }
}

/** Starts again from the first byte when the session has expired. */
export async function uploadResumably(
  connection: DriveConnection,
  upload: Upload,
): Promise<DriveResponse> {
  for (let sessionIndex = 0; sessionIndex < MAX_SESSION_COUNT; sessionIndex++) {
    try {
      return await runSession(connection, upload);
    } catch (error) {
      if (!isBackupError(error, 'notFound')) throw error;
    }
  }
  throw new BackupError('unavailable', `${MAX_SESSION_COUNT} upload sessions expired`);
}
