import { ZipError, type ZipErrorKind } from '@/services/archive/zipErrors';
import { readZip } from '@/services/archive/zipReader';
import type { FileStore } from '@/types/files';
import type { ReadResult } from '@/types/transfer';
import { UserFacingError } from '@/utils/errors';

import { assertWithinLimit } from '../importLimits';
import type { ReadContext } from './readContext';
import { readZipEntries } from './readZipEntries';
import { createRecordCollector } from './recordCollector';

type ReadRequest = Pick<ReadContext, 'fileName' | 'options' | 'time' | 'reportProgress'>;

/** A local file header, and the end record of an empty zip. */
const ZIP_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06'];
const ZIP_SIGNATURE_LENGTH = 4;

const ZIP_ERROR_MESSAGES: Record<ZipErrorKind, string> = {
  notZip: 'This zip is cut short. Download it again and try the new file.',
  damaged: 'This zip is damaged. Download it again and try the new file.',
  unsupported: 'This zip has a password or unusual compression. Unzip it and choose a file inside.',
  tooLarge: "This zip unpacks to more than it should, so it can't be imported.",
};

/** Gives a `ZipError` its user message, and rethrows any other error as it is. */
export function rethrowZipError(error: unknown): never {
  if (!(error instanceof ZipError)) throw error;
  throw new UserFacingError(error.message, ZIP_ERROR_MESSAGES[error.kind], { cause: error });
}

/** Null when the file is a zip. */
async function readTextBytes(files: FileStore, filePath: string): Promise<Uint8Array | null> {
  const file = await files.openForReading(filePath);
  try {
    if (file.sizeBytes === 0) throw new UserFacingError('sizeBytes is 0', 'This file is empty.');
    const signature = String.fromCharCode(...(await file.readBytes(0, ZIP_SIGNATURE_LENGTH)));
    const isZip = ZIP_SIGNATURES.includes(signature);
    assertWithinLimit(isZip ? 'zipBytes' : 'textBytes', file.sizeBytes);
    return isZip ? null : await file.readBytes(0, file.sizeBytes);
  } finally {
    await file.close();
  }
}

/** Reads a file of any supported format. Rejects with `UserFacingError` when it has no record. */
export async function readImportFile(
  files: FileStore,
  filePath: string,
  { fileName, options, time, reportProgress }: ReadRequest,
): Promise<ReadResult> {
  const collector = createRecordCollector({ options, time });
  const bytes = await readTextBytes(files, filePath);
  if (bytes) {
    const claimAttachment = (): null => null;
    await collector.addFile(bytes, {
      fileName,
      isZipEntry: false,
      reportProgress,
      claimAttachment,
    });
  } else {
    await readZip(files, filePath, (zip) => readZipEntries(zip, collector, reportProgress)).catch(
      rethrowZipError,
    );
  }

  const { result } = collector;
  if (result.records.length > 0) return result;
  throw new UserFacingError(
    'File has no records',
    result.notices.some(({ kind }) => kind === 'event')
      ? 'This calendar has only events. OhAlso imports to-dos and journal entries.'
      : 'There are no tasks or notes in this file.',
  );
}
