import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { HOUR_MS } from '@/constants/time';
import { MAX_COMPRESSED_DATABASE_BYTES } from '@/services/archive/zipWriter';
import { escapeMarkdown } from '@/services/transfer/exporting/markdownText';
import { EXPORT_DIRECTORY } from '@/services/transfer/transferPaths';
import { createAutoSortApp } from '@/test/services/sorting/support';
import { padDatabase } from '@/test/support/databasePadding';
import { readItems, readLibrary } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

import {
  buildCsv,
  exportFile,
  importFile,
  interceptPhase,
  previewFile,
  readRecords,
} from './support';

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
  fc.json({ maxDepth: 1 }),
);
const name = fc.string({ unit: 'grapheme', maxLength: 5 }).map((suffix) => `a${suffix}`);
const timestamp = fc
  .date({ min: new Date('2000-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const commonFields = {
  title: name,
  tags: fc.array(name),
  createdAt: timestamp,
  updatedAt: timestamp,
  deletedAt: fc.option(timestamp, { freq: 2 }),
};
const library = fc.record({
  captureTexts: fc.array(
    text.map((suffix) => `a${suffix}`),
    { minLength: 1 },
  ),
  memories: fc.array(fc.record({ ...commonFields, body: text, pinnedAt: fc.option(timestamp) })),
  tasks: fc.array(
    fc.record({
      ...commonFields,
      notes: text,
      steps: fc.array(fc.record({ done: fc.boolean(), text, id: fc.uuid() })),
      dueAt: fc.option(
        fc.oneof(
          timestamp,
          timestamp.map((time) => time.slice(0, 10)),
        ),
      ),
      repeatRule: fc.constantFrom(null, 'FREQ=DAILY', 'FREQ=MONTHLY;BYDAY=-1FR;COUNT=4'),
      repeatFromDone: fc.boolean(),
      reminderOffsetMin: fc.constantFrom(null, 0, 1440),
      nudgeIntervalMin: fc.constantFrom(null, 15),
      snoozedUntil: fc.option(fc.oneof(timestamp, fc.constant('2027-01-10T15:00'))),
      snoozedRound: fc.constantFrom(null, '2027-01-10', '2027-01-10T15:00'),
      snoozeFromButton: fc.boolean(),
      lastDoneAt: fc.option(timestamp),
      doneAt: fc.option(timestamp, { freq: 2 }),
      parkedAt: fc.option(timestamp, { freq: 2 }),
    }),
  ),
});

async function createAppWithSortedRecording() {
  const app = await createTestApp();
  const capture = await app.addVoiceCapture();
  await app.services.captures.convertCaptures([capture.id], () => [
    { type: 'task', title: 'Bins' },
  ]);
  return app;
}

describe('JSON', () => {
  test('any library imports back unchanged', async () => {
    const roundTrip = fc.asyncProperty(library, async ({ captureTexts, memories, tasks }) => {
      const [source, destination] = [await createTestApp(), await createTestApp()];
      for (const captureText of captureTexts) await source.addTextCapture(captureText);
      for (const memory of memories) await source.addMemory(memory.title, memory);
      for (const task of tasks) await source.addTask(task.title, task);

      await importFile(destination, 'export.json', await exportFile(source, 'json'));

      expect(await readItems(destination)).toEqual(await readItems(source));
    });
    await fc.assert(roundTrip, { seed: 10, numRuns: 25 });
  });

  test('has one item per line, newest first, across pages', async () => {
    const app = await createTestApp();
    const csv = buildCsv(450);
    await importFile(app, 'tasks.csv', csv);

    const lines = (await exportFile(app, 'json')).toString().split('\n').slice(1, -2);

    const titles = lines.map((line) => JSON.parse(line.replace(/,$/, '')).title);
    expect(titles).toEqual(csv.split('\n').slice(1));
  });

  test('has nothing new for the phone that it came from', async () => {
    const app = await createAppWithSortedRecording();
    const preview = await previewFile(app, 'export.json', await exportFile(app, 'json'));
    expect(preview).toMatchObject({ records: [], duplicateCount: 2 });
  });

  test('its captures are not sent to the AI server when imported', async () => {
    const source = await createTestApp();
    await source.addTextCapture('buy milk');
    const app = await createAutoSortApp();

    await importFile(app, 'export.json', await exportFile(source, 'json'));
    await app.services.processPendingWork();

    expect(app.platform.aiClient.sortCalls).toEqual([]);
  });
});

describe('Markdown zip', () => {
  test('imports back with its recordings', async () => {
    const [source, destination] = [await createAppWithSortedRecording(), await createTestApp()];
    await importFile(destination, 'export.zip', await exportFile(source, 'markdown'));
    expect(await readLibrary(destination)).toEqual(await readLibrary(source));
  });

  test('of a large library is uncompressed and imports back', async () => {
    const [source, destination] = [await createAppWithSortedRecording(), await createTestApp()];
    await padDatabase(source, MAX_COMPRESSED_DATABASE_BYTES);

    const zipBytes = await exportFile(source, 'markdown');
    await importFile(destination, 'export.zip', zipBytes);

    expect(zipBytes.includes('## Bins')).toBe(true);
    expect(await readLibrary(destination)).toEqual(await readLibrary(source));
  });

  test('quotes a capture under each item that was made from it, and under no other', async () => {
    const app = await createTestApp();
    await app.addTask('Unrelated');
    const { id } = await app.addTextCapture('bins and milk');
    await app.services.captures.convertCaptures([id], () => [
      { type: 'task', title: 'Bins' },
      { type: 'task', title: 'Milk' },
    ]);

    const entries = unzipSync(await exportFile(app, 'markdown'));

    const sections = strFromU8(entries['Tasks.md']).split('\n## ');
    const quotingSections = sections.filter((section) => section.includes('> bins and milk'));
    expect(quotingSections.map((section) => section.split('\n')[0]).sort()).toEqual([
      'Bins',
      'Milk',
    ]);
  });

  test('adds the recordings that an import of the JSON lacked', async () => {
    const [source, destination] = [await createAppWithSortedRecording(), await createTestApp()];
    await importFile(destination, 'export.json', await exportFile(source, 'json'));

    await importFile(destination, 'export.zip', await exportFile(source, 'markdown'));

    expect(await readLibrary(destination)).toEqual(await readLibrary(source));
  });

  test('undoing its import removes sorted captures and recordings too', async () => {
    const [source, destination] = [await createAppWithSortedRecording(), await createTestApp()];
    const { runId } = await importFile(destination, 'a.zip', await exportFile(source, 'markdown'));

    await destination.services.transfer.undoImport(runId);

    expect(await readLibrary(destination)).toEqual({ items: [], audioHashes: {} });
  });

  test('has file names that do not depend on titles', async () => {
    const app = await createTestApp();
    await app.addMemory('../../evil');
    const { audioPath } = await app.addVoiceCapture();

    expect(Object.keys(unzipSync(await exportFile(app, 'markdown')))).toEqual([
      'Inbox.md',
      'Tasks.md',
      'Done.md',
      'Memories.md',
      'Trash.md',
      'ohalso.json',
      `audio/${audioPath}`,
    ]);
  });

  test('writes a task with its details', async () => {
    const app = await createTestApp();
    const steps = [{ id: '1', text: 'Photos', done: true }];
    await app.addTask('Passport', {
      dueAt: '2027-03-15',
      notes: 'By post',
      tags: ['admin'],
      steps,
    });

    const entries = unzipSync(await exportFile(app, 'markdown'));

    expect(strFromU8(entries['Tasks.md']).trim().split('\n\n')).toEqual([
      '# Tasks',
      '## Passport',
      'Due Mon 15 Mar 2027 · Tags: admin · Created Fri 8 Jan 2027, 10:00',
      'By post',
      '- [x] Photos',
    ]);
  });

  test.each([
    ['<script>', '\\<script\\>'],
    ['![a](http://b)', '!\\[a\\](http://b)'],
    ['# a', '\\# a'],
    ['- a', '\\- a'],
    ['1. a', '1\\. a'],
    ['a\n===', 'a  \n\\==='],
    ['_a_ &amp;', '\\_a\\_ \\&amp;'],
    ['https://a.b/c_d?e&f#g costs 1.50', 'https://a.b/c_d?e&f#g costs 1.50'],
  ])('writes %j as %j', (input, expected) => {
    expect(escapeMarkdown(input)).toBe(expected);
  });
});

describe('iCalendar', () => {
  test.each([
    { dueAt: '2027-03-15', reminderOffsetMin: 1440, tags: ['a,b', 'c'] },
    {
      dueAt: '2027-07-15T08:30:00.000Z',
      reminderOffsetMin: 10,
      steps: [{ text: 'a', done: true }],
    },
    { dueAt: '2027-07-15T08:30', repeatRule: 'FREQ=WEEKLY;COUNT=3', repeatFromDone: true },
    { dueAt: '2027-03-15', doneAt: '2027-01-02T10:00:00.000Z' },
    { dueAt: '2027-03-15', notes: `a;b\\n\nEND:VTODO\nBEGIN:VTODO\n${'😀'.repeat(60)}` },
  ])('reads back a task with %j', async (fields) => {
    const app = await createTestApp();
    await app.addTask('Bins', fields);
    expect(await readRecords('a.ics', await exportFile(app, 'iCalendar'))).toMatchObject([fields]);
  });

  test('counts only the remaining rounds of a repeat', async () => {
    const app = await createTestApp();
    await app.addTask('Tablets', {
      dueAt: '2027-01-08',
      repeatStart: '2027-01-06',
      repeatRule: 'FREQ=DAILY;COUNT=5',
    });
    expect(String(await exportFile(app, 'iCalendar'))).toContain('RRULE:FREQ=DAILY;COUNT=3\r\n');
  });

  test('is refused when no task has a date', async () => {
    const app = await createTestApp();
    await app.addTask('Undated');
    await expect(exportFile(app, 'iCalendar')).rejects.toMatchObject({
      userMessage: 'None of your tasks has a date yet.',
    });
  });
});

test('a cancelled export shares and leaves no file', async () => {
  const app = await createTestApp();
  await importFile(app, 'a.csv', buildCsv(500));
  interceptPhase(app, 'exporting', app.services.transfer.cancelOperation);

  await app.services.transfer.exportItems('json');

  expect(app.platform.sharing.sharedFiles).toEqual([]);
  expect(await app.platform.files.listFileNames(EXPORT_DIRECTORY)).toEqual([]);
});

test('a shared export is deleted later', async () => {
  // File modification times come from the real clock.
  const app = await createTestApp({ now: new Date().toISOString() });
  await exportFile(app, 'json');
  app.platform.clock.advanceBy(2 * HOUR_MS);

  await app.restartApp();

  expect(await app.platform.files.listFileNames(EXPORT_DIRECTORY)).toEqual([]);
});

test('a shared task has its details as plain text', async () => {
  const app = await createTestApp();
  const steps = [{ id: '1', text: 'Photos', done: false }];
  const { id } = await app.addTask('Passport', { dueAt: '2027-03-15', tags: ['admin'], steps });

  expect(await app.services.transfer.getShareableContent(id)).toEqual({
    text: 'Passport\n\nDue Mon 15 Mar 2027\n\n☐ Photos\n\n#admin',
    audioPaths: [],
  });
});
