import { utimesSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { createAudioAdoptionWorker } from '@/services/outbox/audioAdoption.worker';
import { listInbox, listInboxIds } from '@/test/support/libraryState';
import { silenceWarnings } from '@/test/support/warnings';

import { writeVoiceEntry } from './outboxFiles';
import { createTestApp } from '../../support/testApp';

test('an audio file without a row becomes one capture, dated by the file', async () => {
  const app = await createTestApp();
  const createdAt = '2027-01-02T08:00:00.000Z';
  await app.platform.files.writeText('audio/orphan.m4a', 'audio');
  utimesSync(join(app.rootDirectory, 'audio/orphan.m4a'), new Date(createdAt), new Date(createdAt));

  await app.restartApp();
  await app.restartApp();

  expect(await listInbox(app)).toMatchObject([
    { id: 'orphan', audioPath: 'orphan.m4a', createdAt },
  ]);
});

test('the audio of an invalid entry is adopted', async () => {
  silenceWarnings();
  const app = await createTestApp();
  await app.platform.files.writeText('audio/voice.m4a', 'audio');
  await app.platform.files.writeText('outbox/voice.json', '{"version":1,"id":"voi');

  await app.restartApp();

  expect(await listInboxIds(app)).toEqual(['voice']);
});

test('a file that is still being recorded is not adopted', async () => {
  const app = await createTestApp();
  await app.platform.files.writeText('audio/live.m4a', 'audio');
  await app.platform.files.writeText('outbox/live.rec', 'marker');

  await app.restartApp();

  expect(await listInbox(app)).toEqual([]);
});

test('a file whose entry waits in the outbox is not adopted', async () => {
  silenceWarnings();
  const app = await createTestApp();
  await writeVoiceEntry(app, 'waiting', 5000);
  vi.spyOn(app.platform.files, 'readText').mockRejectedValue(new Error('EIO'));

  await app.restartApp();

  expect(await listInbox(app)).toEqual([]);
});

test('empty files and files of other types are not adopted', async () => {
  const app = await createTestApp();
  await app.platform.files.writeText('audio/empty.m4a', '');
  await app.platform.files.writeText('audio/partial.tmp', 'audio');

  await app.restartApp();

  expect(await listInbox(app)).toEqual([]);
});

test('audio that a purge failed to delete is not adopted', async () => {
  silenceWarnings();
  const app = await createTestApp();
  const capture = await app.addVoiceCapture();
  await app.services.trash.moveToTrash([capture.id]);
  vi.spyOn(app.platform.files, 'deleteFile').mockRejectedValue(new Error('killed'));
  await app.services.trash.emptyTrash().catch(() => undefined);

  await app.restartApp();

  expect(await app.platform.files.listFileNames('audio')).toEqual([capture.audioPath]);
  expect(await app.services.captures.getCapture(capture.id)).toBeNull();
});

test('a file that has no row only during a pause is not adopted', async () => {
  const app = await createTestApp();
  const { files } = app.platform;
  await files.writeText('audio/restored.m4a', 'audio');
  const worker = createAudioAdoptionWorker(app.services, app.services.intake, app.services.outbox);
  let scan = Promise.resolve();

  await app.services.outbox.runWhilePaused(async () => {
    const runWhilePaused = vi.spyOn(app.services.outbox, 'runWhilePaused');
    scan = worker.processPendingWork();
    await vi.waitFor(() => expect(runWhilePaused).toHaveBeenCalled(), 10_000);
    await files.deleteFile('audio/restored.m4a');
  });
  await scan;

  expect(await listInbox(app)).toEqual([]);
});
