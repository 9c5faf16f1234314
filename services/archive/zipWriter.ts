import { Deflate, strToU8, Zip, type ZipInputFile } from 'fflate';

import type { FileReadHandle, FileStore, FileWriteHandle } from '@/types/files';

import { updateCrc32 } from './crc32';
import { DEFLATE_METHOD, STORED_METHOD } from './zipDirectory';
import { ZipError } from './zipErrors';

// The limits of the format without the Zip64 extension, which fflate does not write.
const MAX_ZIP_ENTRY_COUNT = 0xfffe;
const MAX_ZIP_SIZE_BYTES = 0xfffffffe;

// Each chunk is processed without interruption, and deflate costs far more per byte than CRC-32.
const STORED_CHUNK_BYTES = 256 * 1024;
const DEFLATED_CHUNK_BYTES = 16 * 1024;
const DEFLATE_LEVEL = 1;

/**
 * A larger library is archived uncompressed. Without a JIT, deflate takes 40 times as long as
 * storing: minutes at 100,000 items, of the ten that Android gives a background run.
 */
export const MAX_COMPRESSED_DATABASE_BYTES = 16 * 1024 ** 2;

export interface ZipEntryOptions {
  /** False for data that is already compressed, such as audio. */
  isCompressed: boolean;
  /** Called after each chunk with its uncompressed length. Throw to abort. */
  onChunk?: (byteCount: number) => void;
}

/** Entries are written one at a time: await each call before the next. */
export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Reads `source` to its end and closes it. */
  addFile(name: string, source: FileReadHandle, options: ZipEntryOptions): Promise<void>;
  /** For content generated in parts. Close the handle before adding another entry. */
  openEntry(name: string, options: ZipEntryOptions): FileWriteHandle;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  if (chunks[0] && chunks.length === 1) return chunks[0];
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

type PushChunk = (chunk: Uint8Array, isLast: boolean) => void;

/** Adds an entry to `zip`, and returns the function that receives its content. */
function startEntry(zip: Zip, filename: string, mtime: Date, isCompressed: boolean): PushChunk {
  const compression = isCompressed ? DEFLATE_METHOD : STORED_METHOD;
  const entry: ZipInputFile = { filename, mtime, compression, size: 0, crc: 0 };
  zip.add(entry);
  const emitChunk: PushChunk = (chunk, isLast) =>
    entry.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isLast);
  const deflate = isCompressed ? new Deflate({ level: DEFLATE_LEVEL }, emitChunk) : null;
  return (chunk, isLast) => {
    entry.size += chunk.length;
    entry.crc = updateCrc32(entry.crc, chunk);
    if (deflate) deflate.push(chunk, isLast);
    else emitChunk(chunk, isLast);
  };
}

function createZipWriter(
  output: FileWriteHandle,
  modifiedAt: Date,
): ZipWriter & { finishZip(): Promise<void> } {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    if (chunk.length > 0) pendingChunks.push(chunk);
  });
  let entryCount = 0;
  let sizeBytes = 0;

  /** Awaiting each write keeps memory flat and lets input and rendering run between chunks. */
  async function flushChunks(): Promise<void> {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    sizeBytes += bytes.length;
    if (sizeBytes > MAX_ZIP_SIZE_BYTES) {
      throw new ZipError('tooLarge', `Zip size exceeds ${MAX_ZIP_SIZE_BYTES} bytes`);
    }
    if (bytes.length > 0) await output.appendBytes(bytes);
  }

  function openEntry(name: string, { isCompressed, onChunk }: ZipEntryOptions): FileWriteHandle {
    if (++entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new ZipError('tooLarge', `Zip entry count exceeds ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const pushChunk = startEntry(zip, name, modifiedAt, isCompressed);
    const chunkBytes = isCompressed ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
    return {
      async appendBytes(bytes) {
        for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
          const chunk = bytes.subarray(offset, offset + chunkBytes);
          pushChunk(chunk, false);
          await flushChunks();
          onChunk?.(chunk.length);
        }
      },
      // The next flush writes the entry's end, which saves a native call per entry.
      close: async () => pushChunk(new Uint8Array(), true),
    };
  }

  return {
    openEntry,
    async addText(name, text) {
      const entry = openEntry(name, { isCompressed: true });
      await entry.appendBytes(strToU8(text));
      await entry.close();
    },
    async addFile(name, source, options) {
      try {
        const entry = openEntry(name, options);
        for (let offset = 0; offset < source.sizeBytes; offset += STORED_CHUNK_BYTES) {
          const length = Math.min(STORED_CHUNK_BYTES, source.sizeBytes - offset);
          await entry.appendBytes(await source.readBytes(offset, length));
        }
        await entry.close();
      } finally {
        await source.close();
      }
    },
    async finishZip() {
      zip.end();
      await flushChunks();
    },
  };
}

/** Streams a zip to `filePath`. When `addEntries` or a write throws, the partial file is deleted. */
export async function writeZip<Result>(
  files: FileStore,
  filePath: string,
  modifiedAt: Date,
  addEntries: (writer: ZipWriter) => Promise<Result>,
): Promise<Result> {
  const output = await files.openForWriting(filePath);
  try {
    const writer = createZipWriter(output, modifiedAt);
    const result = await addEntries(writer);
    await writer.finishZip();
    await output.close();
    return result;
  } catch (error) {
    // A handle that failed to write can also fail to close; the first error is the cause.
    await output.close().catch(() => undefined);
    await files.deleteFile(filePath);
    throw error;
  }
}
