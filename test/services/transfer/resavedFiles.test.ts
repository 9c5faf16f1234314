import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { readImportFixture } from '@/test/support/importFiles';
import { createTestApp } from '@/test/support/testApp';

import { previewFile, readRecords } from './support';

const changeDelimiter = (text, delimiter) =>
  Papa.unparse(Papa.parse(text, { delimiter: ',' }).data, { delimiter });

const TEXT_VARIANTS = {
  'a byte-order mark': (text) => `\uFEFF${text}`,
  CRLF: (text) => text.replaceAll('\n', '\r\n'),
  'UTF-16LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
};

const CSV_VARIANTS = {
  ...TEXT_VARIANTS,
  semicolons: (text) => changeDelimiter(text, ';'),
  tabs: (text) => changeDelimiter(text, '\t'),
  'a lower-case header': (text) => text.replace(/.*/, (header) => header.toLowerCase()),
  'empty rows': (text) => `\n,,\n${text}\n,,\n`,
  'a title above the header': (text) => `Tasks\n\n${text}`,
};

describe.each([
  ['todoist.csv', CSV_VARIANTS],
  ['spreadsheet.csv', CSV_VARIANTS],
  [
    'checklist.txt',
    { ...TEXT_VARIANTS, 'no-break spaces': (text) => text.replaceAll('📅 ', '📅\u00A0') },
  ],
  ['todos.ics', { 'trailing spaces': (text) => text.replace(/\n(?! )/g, ' \n') }],
  ['ticktick.csv', { 'decimal codes': (text) => text.replace(/"([015])"/g, '"$1.0"') }],
])('%s', (name, variants) => {
  test.each(Object.entries(variants))('gives the same records with %s', async (_, resave) => {
    const text = readImportFixture(name);
    expect(await readRecords(name, resave(text))).toEqual(await readRecords(name, text));
  });
});

test.each([
  ['25/01/2027', '2027-01-25'],
  ['1/25/27', '2027-01-25'],
  ['03.02.2027', '2027-02-03'],
  ['2027/1/25', '2027-01-25'],
  ['25-Jan-27', '2027-01-25'],
  ['Monday, January 25, 2027', '2027-01-25'],
  ['46412', '2027-01-25'],
  ['7/25/2027 3:05 PM', '2027-07-25T14:05:00.000Z'],
  ['2027-01-25T09:30:00+05:30', '2027-01-25T04:00:00.000Z'],
  ['2027-02-30', null],
  ['Jan 2027', null],
])('reads the date "%s" as %s', async (text, dueAt) => {
  expect(await readRecords('a.csv', `Title,Due\nBins,"${text}"`)).toMatchObject([{ dueAt }]);
});

describe('day and month order', () => {
  const AMBIGUOUS_CSV = 'Title,Due\nBins,03/04/2027';

  test('follows another date in the file', async () => {
    const [record] = await readRecords('a.csv', `${AMBIGUOUS_CSV}\nRent,04/25/2027`);
    expect(record.dueAt).toBe('2027-03-04');
  });

  test('must be chosen before an ambiguous file is imported', async () => {
    const app = await createTestApp();
    const preview = await previewFile(app, 'a.csv', AMBIGUOUS_CSV);

    expect(preview.ambiguousDate).toBe('03/04/2027');
    await expect(app.services.transfer.runImport({ parksLateTasks: false })).rejects.toThrow(
      'dateOrder',
    );
  });

  test.each([
    ['dayFirst', '2027-04-03'],
    ['monthFirst', '2027-03-04'],
  ])('%s gives %s', async (dateOrder, dueAt) => {
    const app = await createTestApp();
    await previewFile(app, 'a.csv', AMBIGUOUS_CSV);

    const preview = await app.services.transfer.changeReadOptions({ dateOrder });

    expect(preview.records).toMatchObject([{ dueAt }]);
  });
});

test('reads quoted multi-line cells across parser chunks', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [
    `Task ${index}`,
    `"${index}",\n`.repeat(30).trim(),
  ]);

  const records = await readRecords('a.csv', Papa.unparse([['Title', 'Notes'], ...rows]));

  expect(records.map(({ title, notes }) => [title, notes])).toEqual(rows);
});

test('ignores a row that has only an unticked checkbox', async () => {
  expect(await readRecords('a.csv', 'Task,Done\nBins,FALSE\n,FALSE')).toHaveLength(1);
});

test('keeps unknown columns in the notes', async () => {
  const [record] = await readRecords('a.csv', readImportFixture('spreadsheet.csv'));
  expect(record.notes).toBe('Vinegar, then rinse\n\nRoom: Kitchen');
});
