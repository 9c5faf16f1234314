import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileReadHandle, FileStore, FileWriteHandle } from '@/types/files';

import { ZipError } from './zipErrors';

// The limits of the format without the Zip64 extension, which fflate does not write.
const MAX_ZIP_ENTRY_COUNT = 0xfffe;
const MAX_ZIP_SIZE_BYTES = 0xfffffffe;

// Each chunk is processed without interruption, and deflate costs far more per byte than CRC-32.
const STORED_CHUNK_BYTES = 128 * 1024;
const DEFLATED_CHUNK_BYTES = 16 * 1024;
const DEFLATE_LEVEL = 1;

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
    for (const chunk of pendingChunks.splice(0)) {
      sizeBytes += chunk.length;
      if (sizeBytes > MAX_ZIP_SIZE_BYTES) {
        throw new ZipError('tooLarge', `Zip size exceeds ${MAX_ZIP_SIZE_BYTES} bytes`);
      }
      await output.appendBytes(chunk);
    }
  }

  function openEntry(name: string, { isCompressed, onChunk }: ZipEntryOptions): FileWriteHandle {
    if (++entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new ZipError('tooLarge', `Zip entry count exceeds ${MAX_ZIP_ENTRY_COUNT}`);
    }
    const entry = isCompressed
      ? new ZipDeflate(name, { level: DEFLATE_LEVEL })
      : new ZipPassThrough(name);
    const chunkBytes = isCompressed ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES;
    entry.mtime = modifiedAt;
    zip.add(entry);
    return {
      async appendBytes(bytes) {
        for (let offset = 0; offset < bytes.length; offset += chunkBytes) {
          const chunk = bytes.subarray(offset, offset + chunkBytes);
          entry.push(chunk);
          await flushChunks();
          onChunk?.(chunk.length);
        }
      },
      async close() {
        entry.push(new Uint8Array(), true);
        await flushChunks();
      },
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
          await entry.appendBytes(await source.readBytes(offset, STORED_CHUNK_BYTES));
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
