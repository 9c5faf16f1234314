import { expect, test, vi } from 'vitest';

import { listInbox, listInboxIds } from '@/test/support/libraryState';
import { silenceWarnings } from '@/test/support/warnings';

import { ENTRY_TIME, formatEntry, writeEntry, writeVoiceEntry } from './outboxFiles';
import { simulateFullDisk } from '../../support/diskFull';
import { createTestApp } from '../../support/testApp';

test('an entry is saved with its own time, source and hint, and then deleted', async () => {
  const app = await createTestApp();
  const fields = { source: 'notification', hint: 'task', text: 'call "Mum"\nabout the 🔑' };
  await writeEntry(app, 'reply', fields);

  await app.restartApp();

  expect(await listInbox(app)).toMatchObject([{ id: 'reply', ...ENTRY_TIME, ...fields }]);
  expect(await app.platform.files.listFileNames('outbox')).toEqual([]);
});

test('a voice entry keeps its audio, duration and levels', async () => {
  const app = await createTestApp();
  await writeVoiceEntry(app, 'voice', 10_200);

  await app.restartApp();

  expect(await listInbox(app)).toMatchObject([
    { source: 'tile', audioPath: 'voice.m4a', durationSec: 10, audioLevels: [0.5] },
  ]);
});

test('a recording under one second is discarded with its audio', async () => {
  const app = await createTestApp();
  await writeVoiceEntry(app, 'voice', 999);

  await app.restartApp();

  expect(await listInbox(app)).toEqual([]);
  expect(await app.platform.files.listFileNames('audio')).toEqual([]);
});

test('the outbox event starts a drain', async () => {
  const app = await createTestApp();
  await writeEntry(app, 'entry');

  app.platform.outbox.emitChange();

  await expect.poll(() => listInboxIds(app)).toEqual(['entry']);
});

test('entering the foreground starts a drain', async () => {
  const app = await createTestApp();
  await writeEntry(app, 'entry');

  app.platform.lifecycle.setForeground(true);

  await expect.poll(() => listInboxIds(app)).toEqual(['entry']);
});

test('an entry published by recovery is saved in the same run', async () => {
  const app = await createTestApp();
  app.platform.outbox.recoverCaptures = () => writeVoiceEntry(app, 'recovered', 39_000);

  await app.restartApp();

  expect(await listInbox(app)).toMatchObject([{ id: 'recovered', durationSec: 39 }]);
});

test('a failed recovery does not block published entries', async () => {
  silenceWarnings();
  const app = await createTestApp();
  app.platform.outbox.recoverCaptures = () => Promise.reject(new Error('recovery failed'));
  await writeEntry(app, 'entry');

  await app.restartApp();

  expect(await listInboxIds(app)).toEqual(['entry']);
});

test('a kill between commit and acknowledgement saves the capture once', async () => {
  const app = await createTestApp();
  await writeEntry(app, 'entry');
  vi.spyOn(app.platform.files, 'deleteFile').mockRejectedValueOnce(new Error('killed'));
  await expect(app.services.outbox.processPendingWork()).rejects.toThrow('killed');
  expect(await listInboxIds(app)).toEqual(['entry']);

  await app.restartApp();

  expect(await listInboxIds(app)).toEqual(['entry']);
  expect(await app.platform.files.listFileNames('outbox')).toEqual([]);
});

test('a duplicate entry does not overwrite an edit', async () => {
  const app = await createTestApp();
  await writeEntry(app, 'entry');
  await app.restartApp();
  await app.services.captures.editCaptureText('entry', 'edited');
  await writeEntry(app, 'entry');

  await app.restartApp();

  expect(await listInbox(app)).toMatchObject([{ text: 'edited' }]);
});

test.each([
  ['half-written', formatEntry('invalid').slice(0, 60)],
  ['empty', ''],
  ['from a later format version', formatEntry('invalid', { version: 2 })],
  ['wrongly dated', formatEntry('invalid', { time: { ...ENTRY_TIME, createdAt: 'yesterday' } })],
  [
    'pointing outside the audio directory',
    formatEntry('invalid', {
      kind: 'voice',
      audioPath: '../SQLite/ohalso.db',
      durationMs: 0,
      audioLevels: [],
    }),
  ],
])(
  'a file that is %s is moved to outbox/invalid and blocks no other entry',
  async (_description, content) => {
    silenceWarnings();
    const app = await createTestApp();
    await app.platform.files.writeText('outbox/invalid.json', content);
    await writeEntry(app, 'valid');

    await app.restartApp();

    expect(await listInboxIds(app)).toEqual(['valid']);
    expect(await app.platform.files.listFileNames('outbox')).toEqual([]);
    expect(await app.platform.files.readText('outbox/invalid/invalid.json')).toBe(content);
  },
);

test('an entry that cannot be read is retried by the next drain', async () => {
  silenceWarnings();
  const app = await createTestApp();
  await writeEntry(app, 'entry');
  vi.spyOn(app.platform.files, 'readText').mockRejectedValueOnce(new Error('EIO'));
  await app.services.outbox.processPendingWork();
  expect(await listInbox(app)).toEqual([]);

  await app.services.outbox.processPendingWork();

  expect(await listInboxIds(app)).toEqual(['entry']);
});

test('unpublished files are ignored', async () => {
  const app = await createTestApp();
  const fileNames = ['a.draft', 'b.json.tmp', 'c.rec'];
  for (const name of fileNames)
    await app.platform.files.writeText(`outbox/${name}`, formatEntry('entry'));

  await app.restartApp();

  expect(await listInbox(app)).toEqual([]);
  expect((await app.platform.files.listFileNames('outbox')).sort()).toEqual(fileNames);
});

test('an entry waits while the disk is full', async () => {
  const app = await createTestApp();
  const freeDisk = await simulateFullDisk(app);
  await writeEntry(app, 'entry', { text: 'word '.repeat(15_000) });
  await expect(app.services.outbox.processPendingWork()).rejects.toThrow(/full/);
  await freeDisk();

  await app.services.outbox.processPendingWork();

  expect(await listInboxIds(app)).toContain('entry');
});

test('text over the input limit is saved whole, in order and once', async () => {
  const app = await createTestApp();
  const text = Array.from({ length: 25_000 }, (_, index) => `word${index}`).join(' ');
  await writeEntry(app, 'long', { text });
  await app.restartApp();
  await writeEntry(app, 'long', { text });

  await app.restartApp();

  expect((await listInbox(app)).map((capture) => capture.text).join(' ')).toBe(text);
});

test('1,000 waiting entries are each saved once by concurrent drains', async () => {
  const app = await createTestApp();
  const ids = Array.from({ length: 1000 }, (_, index) => `entry-${index}`);
  for (const id of ids) await writeEntry(app, id);

  await Promise.all([app.services.processPendingWork(), app.services.outbox.processPendingWork()]);

  expect((await listInboxIds(app)).sort()).toEqual(ids.sort());
  expect(await app.platform.files.listFileNames('outbox')).toEqual([]);
});
