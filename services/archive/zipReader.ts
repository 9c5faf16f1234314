import { Inflate } from 'fflate';

import type { FileReadHandle, FileStore } from '@/types/files';

import { updateCrc32 } from './crc32';
import {
  DEFLATE_METHOD,
  readContentOffset,
  readDirectory,
  readRange,
  STORED_METHOD,
  type ZipEntry,
} from './zipDirectory';
import { ZipError } from './zipErrors';

const STORED_CHUNK_BYTES = 256 * 1024;
// Deflate expands at most 1,032 times, so one chunk inflates to 8 MiB at most.
const DEFLATED_CHUNK_BYTES = 8 * 1024;

/** Every read checks the entry's size and CRC-32, and rejects with `ZipError` on a mismatch. */
export interface ZipReader {
  entries: ZipEntry[];
  /** Rejects with kind `tooLarge`, before reading, when the entry exceeds `maxBytes`. */
  readEntry(entry: ZipEntry, maxBytes: number): Promise<Uint8Array>;
  /** `onChunk` receives each chunk's length and can throw to abort. A failure leaves a partial file. */
  extractEntry(
    entry: ZipEntry,
    destinationPath: string,
    onChunk?: (byteCount: number) => void,
  ): Promise<void>;
}

type DecodeChunk = (chunk: Uint8Array, isLast: boolean) => Uint8Array[];

function createDecoder({ method, isEncrypted }: ZipEntry): DecodeChunk {
  if (isEncrypted) throw new ZipError('unsupported', 'Entry is encrypted');
  if (method === STORED_METHOD) return (chunk) => [chunk];
  if (method !== DEFLATE_METHOD) throw new ZipError('unsupported', `Unknown method ${method}`);

  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch (error) {
      throw new ZipError('damaged', 'Invalid deflate stream', { cause: error });
    }
    return inflatedChunks.splice(0);
  };
}

async function streamEntry(
  file: FileReadHandle,
  entry: ZipEntry,
  writeChunk: (chunk: Uint8Array, offset: number) => Promise<void>,
): Promise<void> {
  const decodeChunk = createDecoder(entry);
  const chunkBytes = entry.method === STORED_METHOD ? STORED_CHUNK_BYTES : DEFLATED_CHUNK_BYTES;
  const start = await readContentOffset(file, entry);
  const end = start + entry.compressedSizeBytes;

  let crc32 = 0;
  let sizeBytes = 0;
  for (let offset = start; offset < end; offset += chunkBytes) {
    const bytes = await readRange(file, offset, Math.min(chunkBytes, end - offset));
    for (const chunk of decodeChunk(bytes, offset + chunkBytes >= end)) {
      if (sizeBytes + chunk.length > entry.sizeBytes) {
        throw new ZipError('tooLarge', `Entry exceeds its declared size ${entry.sizeBytes}`);
      }
      crc32 = updateCrc32(crc32, chunk);
      await writeChunk(chunk, sizeBytes);
      sizeBytes += chunk.length;
    }
  }
  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) {
    throw new ZipError('damaged', `Size or CRC-32 mismatch in entry at ${entry.headerOffset}`);
  }
}

/** Opens the zip at `filePath` for the duration of `job`. Reads Zip64 too. */
export async function readZip<Result>(
  files: FileStore,
  filePath: string,
  job: (reader: ZipReader) => Promise<Result>,
): Promise<Result> {
  const file = await files.openForReading(filePath);
  try {
    return await job({
      entries: await readDirectory(file),
      async readEntry(entry, maxBytes) {
        if (entry.sizeBytes > maxBytes) {
          throw new ZipError('tooLarge', `Entry size ${entry.sizeBytes} exceeds ${maxBytes}`);
        }
        const bytes = new Uint8Array(entry.sizeBytes);
        await streamEntry(file, entry, async (chunk, offset) => bytes.set(chunk, offset));
        return bytes;
      },
      async extractEntry(entry, destinationPath, onChunk) {
        const output = await files.openForWriting(destinationPath);
        try {
          await streamEntry(file, entry, async (chunk) => {
            await output.appendBytes(chunk);
            onChunk?.(chunk.length);
          });
        } finally {
          await output.close();
        }
      },
    });
  } finally {
    await file.close();
  }
}
