import { expect, test, vi } from 'vitest';

import { IMPORT_LIMITS } from '@/services/transfer/importLimits';
import { buildKeepZip, buildZip } from '@/test/support/importFiles';
import { createTestApp } from '@/test/support/testApp';

import { buildCsv, exportFile, readPreview } from './support';

const CENTRAL_HEADER_SIZE_OFFSET = 24;

function buildZipWithDeclaredSize(sizeBytes) {
  const zip = buildZip({ 'notes.txt': 'a'.repeat(1000) });
  zip.writeUInt32LE(sizeBytes, zip.indexOf('PK\x01\x02') + CENTRAL_HEADER_SIZE_OFFSET);
  return zip;
}

const expectRefusal = (promise, text) =>
  expect(promise).rejects.toMatchObject({ userMessage: expect.stringContaining(text) });

test.each([
  ['empty.txt', 'is empty', ''],
  ['blank.txt', 'no tasks or notes', ' \n\n'],
  ['windows-1252.csv', 'save it as UTF-8', Buffer.from('Title\ncafé', 'latin1')],
  ['utf-16-without-mark.txt', 'save it as UTF-8', Buffer.from('milk', 'utf16le')],
  ['no-title.csv', 'no title column', 'Price,Count\n1,2'],
  ['open-quote.csv', 'Row 3 has a quotation mark', 'Title,Notes\nA,b\nC,"d\nE,f'],
  ['long-open-quote.csv', 'Row 2 has a quotation mark', `Title\n"${'Bins\n'.repeat(500_000)}`],
  ['many-lines.txt', '1,000,000 lines', '\n'.repeat(IMPORT_LIMITS.lineCount.max)],
  ['cut.json', 'damaged or cut short', '{"kind": "tasks#taskLists", "items": ['],
  ['other.json', "isn't from Google Keep", '{"name": "package"}'],
  ['newer.json', 'newer version', '{"format": "ohalso-export", "version": 2, "items": []}'],
  ['cut.ics', 'damaged or cut short', 'BEGIN:VCALENDAR\nBEGIN:VTODO\nSUMMARY:Bins'],
  ['events.ics', 'only events', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nEND:VEVENT\nEND:VCALENDAR'],
  ['page.html', 'web pages', '<!DOCTYPE html><p>Bins</p>'],
  ['cut.zip', 'cut short', buildKeepZip().subarray(0, 500)],
  ['sheet.xlsx', 'Save it as CSV', buildZip({ '[Content_Types].xml': '' })],
  ['backup.zip', 'Restore from a file', buildZip({ 'ohalso.db': '' })],
  ['large-entry.zip', '300 MB of text', buildZipWithDeclaredSize(2 ** 30)],
  ['understated-entry.zip', 'unpacks to more', buildZipWithDeclaredSize(10)],
  ['many-rows.csv', '200,000 items', buildCsv(IMPORT_LIMITS.recordCount.max + 1)],
  ['long-note.txt', '1,000,000 characters', 'a'.repeat(IMPORT_LIMITS.recordLength.max + 1)],
])('refuses %s with "%s"', async (name, message, content) => {
  await expectRefusal(readPreview(name, content), message);
});

test('refuses an oversized file before copying it', async () => {
  const { services } = await createTestApp();
  const file = { name: 'a.csv', sizeBytes: IMPORT_LIMITS.textBytes.max + 1, copyTo: vi.fn() };

  await expectRefusal(services.transfer.previewImport(file), '100 MB');
  expect(file.copyTo).not.toHaveBeenCalled();
});

test.each([
  ['audioPath', '../ohalso.db'],
  ['dueAt', '2027-02-30'],
  ['repeatRule', 'FREQ=SECONDLY'],
])('refuses an export whose %s is %s', async (field, value) => {
  const app = await createTestApp();
  await app.addTask('Bins');
  const json = JSON.parse(String(await exportFile(app, 'json')));
  json.items[0][field] = value;

  await expectRefusal(readPreview('a.json', JSON.stringify(json)), field);
});

test('names an unreadable zip entry and reads the others', async () => {
  const preview = await readPreview('a.zip', buildZip({ 'a.md': 'Gate code', 'b.csv': '1,2' }));

  expect(preview.records).toHaveLength(1);
  expect(preview.notices).toEqual([{ kind: 'unreadableFile', count: 1, examples: ['b.csv'] }]);
});
