import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { ZipError } from '@/services/archive/zipErrors';
import { readZip } from '@/services/archive/zipReader';
import { writeZip } from '@/services/archive/zipWriter';
import { createNodeFileStore } from '@/test/support/nodeFileStore';
import { createTemporaryDirectory } from '@/test/support/testApp';

// Written by Python's zipfile with Zip64 records forced on: a.txt holds "hello zip64".
const ZIP64_BASE64 =
  'UEsDBC0AAAAIAAmdKF6sugr4//////////8FABQAYS50eHQBABAACwAAAAAAAAANAAAAAAAAAMtIzcnJV6jKLDAzAQBQSwECLQMtAAAACAAJnSherLoK+P//////////BQAUAAAAAAAAAAAAgAEAAAAAYS50eHQBABAACwAAAAAAAAANAAAAAAAAAFBLBgYsAAAAAAAAAC0ALQAAAAAAAAAAAAEAAAAAAAAAAQAAAAAAAABHAAAAAAAAAEQAAAAAAAAAUEsGBwAAAACLAAAAAAAAAAEAAABQSwUGAAAAAAEAAQBHAAAARAAAAAAA';
const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');

function createStorage() {
  const directory = createTemporaryDirectory();
  return { directory, files: createNodeFileStore(directory) };
}

function readAllEntries(zipBytes: Uint8Array, maxBytes = Infinity) {
  const { directory, files } = createStorage();
  writeFileSync(join(directory, 'input.zip'), zipBytes);
  return readZip(files, 'input.zip', async (reader) => {
    const contents: Record<string, string> = {};
    for (const entry of reader.entries) {
      contents[entry.name] = Buffer.from(await reader.readEntry(entry, maxBytes)).toString();
    }
    return contents;
  });
}

const buildZip = (text: string) => Buffer.from(zipSync({ 'a.txt': strToU8(text) }));

test.each([true, false])('a file round-trips with isCompressed %s', async (isCompressed) => {
  const { directory, files } = createStorage();
  // The nested zip's signatures must not be taken for the end of the entry.
  const content = Buffer.concat([randomBytes(200_000), buildZip('nested'), Buffer.alloc(300_000)]);
  writeFileSync(join(directory, 'source'), content);

  await writeZip(files, 'output.zip', new Date(), async (writer) =>
    writer.addFile('data', await files.openForReading('source'), { isCompressed }),
  );
  await readZip(files, 'output.zip', (reader) => reader.extractEntry(reader.entries[0]!, 'copy'));

  expect(await files.computeMd5('copy')).toBe(await files.computeMd5('source'));
});

test('non-ASCII names and empty entries round-trip', async () => {
  const { directory, files } = createStorage();
  await writeZip(files, 'output.zip', new Date(), async (writer) => {
    await writer.addText('pä ß 🔑.md', '明天');
    await writer.addText('empty', '');
  });

  const contents = await readAllEntries(readFileSync(join(directory, 'output.zip')));

  expect(contents).toEqual({ 'pä ß 🔑.md': '明天', empty: '' });
});

test('a failed write leaves no file', async () => {
  const { files } = createStorage();

  const writing = writeZip(files, 'output.zip', new Date(), async (writer) => {
    await writer.addText('a.txt', 'text');
    throw new Error('cancelled');
  });

  await expect(writing).rejects.toThrow('cancelled');
  expect(await files.getFileInfo('output.zip')).toBeNull();
});

test('Zip64 records are read', async () => {
  const contents = await readAllEntries(Buffer.from(ZIP64_BASE64, 'base64'));

  expect(contents).toEqual({ 'a.txt': 'hello zip64' });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a text file', Buffer.from('This is a shopping list and not a zip file.')],
  ['a truncated zip', buildZip('text').subarray(0, 60)],
])('%s is not a zip', async (_, bytes) => {
  await expect(readAllEntries(bytes)).rejects.toMatchObject({ kind: 'notZip' });
});

test('an entry over maxBytes is refused', async () => {
  await expect(readAllEntries(buildZip('12345'), 4)).rejects.toMatchObject({ kind: 'tooLarge' });
});

test('an entry that inflates past its declared size is refused', async () => {
  const bytes = buildZip('0'.repeat(1_000_000));
  bytes.writeUInt32LE(100, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + 24);

  await expect(readAllEntries(bytes)).rejects.toMatchObject({ kind: 'tooLarge' });
});

test('an encrypted entry is unsupported', async () => {
  const bytes = buildZip('text');
  bytes.writeUInt16LE(1, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + 8);

  await expect(readAllEntries(bytes)).rejects.toMatchObject({ kind: 'unsupported' });
});

test('a corrupted byte gives the original content or a ZipError', async () => {
  const text = 'The gate code is 4417. '.repeat(20);
  const original = buildZip(text);
  await fc.assert(
    fc.asyncProperty(fc.nat(original.length - 1), fc.nat(255), async (index, value) => {
      const bytes = Buffer.from(original);
      bytes[index] = value;
      await readAllEntries(bytes, 10_000).then(
        (contents) => Object.values(contents).forEach((content) => expect(content).toBe(text)),
        (error) => expect(error).toBeInstanceOf(ZipError),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
