// Record layouts: PKWARE APPNOTE.TXT, sections 4.3.7 to 4.3.16 and 4.5.3. fflate's streaming reader
// ignores the central directory, so it cannot skip entries or find the end of a stored one safely.

import { strFromU8 } from 'fflate';

import type { FileReadHandle } from '@/types/files';

import { ZipError } from './zipErrors';

export interface ZipEntry {
  /** Untrusted: never use it as a path without validating it. Directories end with `/`. */
  name: string;
  /** Uncompressed size. Reading fails as soon as the content exceeds it. */
  sizeBytes: number;
  /** Local time, with a resolution of two seconds. */
  modifiedAt: Date;
  compressedSizeBytes: number;
  method: number;
  isEncrypted: boolean;
  crc32: number;
  headerOffset: number;
}

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

const readUint16 = (view: DataView, offset: number): number => view.getUint16(offset, true);
const readUint32 = (view: DataView, offset: number): number => view.getUint32(offset, true);
const readUint64 = (view: DataView, offset: number): number =>
  readUint32(view, offset) + readUint32(view, offset + 4) * 2 ** 32;

/** Rejects when the range does not lie inside the file. */
export async function readRange(
  file: FileReadHandle,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > file.sizeBytes) {
    throw new ZipError('damaged', `Range ${offset}+${length} exceeds size ${file.sizeBytes}`);
  }
  return length === 0 ? new Uint8Array() : file.readBytes(offset, length);
}

async function readView(file: FileReadHandle, offset: number, length: number): Promise<DataView> {
  const bytes = await readRange(file, offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function assertSignature(view: DataView, offset: number, signature: number): void {
  if (readUint32(view, offset) !== signature) {
    throw new ZipError('damaged', `Expected record signature 0x${signature.toString(16)}`);
  }
}

async function locateDirectory(file: FileReadHandle): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_BYTES,
  );
  const tail = await readView(file, file.sizeBytes - tailLength, tailLength);
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && readUint32(tail, endOffset) !== END_RECORD.signature) endOffset--;
  if (endOffset < 0) throw new ZipError('notZip', 'No end of central directory record');

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || readUint32(tail, locatorOffset) !== ZIP64_LOCATOR.signature) {
    return { length: readUint32(tail, endOffset + 12), offset: readUint32(tail, endOffset + 16) };
  }
  const record = await readView(file, readUint64(tail, locatorOffset + 8), ZIP64_END_RECORD.length);
  assertSignature(record, 0, ZIP64_END_RECORD.signature);
  return { length: readUint64(record, 40), offset: readUint64(record, 48) };
}

/** Replaces each placeholder in `entry` with its value from the Zip64 extra field. */
function applyZip64Field(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + readUint16(view, offset + 2)) {
    if (readUint16(view, offset) !== ZIP64_EXTRA_FIELD_ID) continue;
    const fields = (['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const).filter(
      (field) => entry[field] === ZIP64_PLACEHOLDER,
    );
    for (const [index, field] of fields.entries()) {
      entry[field] = readUint64(view, offset + 4 + index * 8);
    }
  }
}

function decodeDosDateTime(date: number, time: number): Date {
  const [year, month, day] = [1980 + (date >> 9), (date >> 5) & 0xf, date & 0x1f];
  return new Date(year, month - 1, day, time >> 11, (time >> 5) & 0x3f, (time & 0x1f) * 2);
}

function parseDirectory(view: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < view.byteLength;) {
    assertSignature(view, offset, CENTRAL_HEADER.signature);
    const nameStart = offset + CENTRAL_HEADER.length;
    const nameLength = readUint16(view, offset + 28);
    const extraEnd = nameStart + nameLength + readUint16(view, offset + 30);
    const entry: ZipEntry = {
      name: strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameStart, nameLength)),
      isEncrypted: (readUint16(view, offset + 8) & 1) === 1,
      method: readUint16(view, offset + 10),
      modifiedAt: decodeDosDateTime(readUint16(view, offset + 14), readUint16(view, offset + 12)),
      crc32: readUint32(view, offset + 16),
      compressedSizeBytes: readUint32(view, offset + 20),
      sizeBytes: readUint32(view, offset + 24),
      headerOffset: readUint32(view, offset + 42),
    };
    applyZip64Field(entry, view, nameStart + nameLength, extraEnd);
    entries.push(entry);
    offset = extraEnd + readUint16(view, offset + 32);
  }
  return entries;
}

export async function readDirectory(file: FileReadHandle): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(file);
  if (length > MAX_DIRECTORY_BYTES && offset + length <= file.sizeBytes) {
    throw new ZipError('tooLarge', `Central directory has ${length} bytes`);
  }
  const view = await readView(file, offset, length);
  try {
    return parseDirectory(view);
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new ZipError('damaged', 'A record overruns the central directory', { cause: error });
  }
}

export async function readContentOffset(file: FileReadHandle, entry: ZipEntry): Promise<number> {
  const header = await readView(file, entry.headerOffset, LOCAL_HEADER.length);
  assertSignature(header, 0, LOCAL_HEADER.signature);
  return entry.headerOffset + LOCAL_HEADER.length + readUint16(header, 26) + readUint16(header, 28);
}
