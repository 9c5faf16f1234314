import { expect, test, vi } from 'vitest';

import { silenceWarnings } from '@/test/support/warnings';

import { createTestApp, type TestApp } from '../../support/testApp';

const rejectRecognition = () => Promise.reject(new Error('recognition failed'));

async function createTranscribingApp() {
  const app = await createTestApp();
  await app.services.settings.updateSettings({ transcribe: true });
  return app;
}

async function getTranscript(app: TestApp, captureId: string) {
  return (await app.services.captures.getCapture(captureId))?.transcript;
}

/** Resolves when the next recognition starts, to a function that finishes it. */
function interceptRecognition(app: TestApp) {
  return new Promise<(transcript: string) => void>((notifyStarted) => {
    app.platform.transcriber.recognizeSpeech = (signal) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('aborted')));
        notifyStarted(resolve);
      });
  });
}

async function addProcessedRecording(app: TestApp) {
  const capture = await app.addVoiceCapture();
  await app.services.transcription.processPendingWork();
  return capture;
}

test('nothing is transcribed while the setting is off', async () => {
  const app = await createTestApp();

  await addProcessedRecording(app);

  expect(app.platform.transcriber.requestedUris).toEqual([]);
});

test('a new recording gets a searchable transcript', async () => {
  const app = await createTranscribingApp();

  const { id } = await app.addVoiceCapture();

  await expect.poll(() => getTranscript(app, id)).toBe('buy milk');
  expect((await app.services.search.searchItems('milk')).results).toHaveLength(1);
});

test('turning the setting on transcribes a recording from before a restart', async () => {
  const app = await createTestApp();
  const { id } = await app.addVoiceCapture();
  await app.restartApp();

  await app.services.settings.updateSettings({ transcribe: true });

  await expect.poll(() => getTranscript(app, id)).toBe('buy milk');
});

test('the newest recording is transcribed first', async () => {
  const app = await createTestApp();
  const older = await app.addVoiceCapture();
  app.platform.clock.advanceBy(1000);
  const newer = await app.addVoiceCapture();

  await app.services.settings.updateSettings({ transcribe: true });
  await app.services.transcription.processPendingWork();

  expect(app.platform.transcriber.requestedUris).toEqual([
    expect.stringContaining(newer.id),
    expect.stringContaining(older.id),
  ]);
});

test.each([
  ['typed', ['my own words'], 'my own words'],
  ['typed and cleared', ['my own words', ''], null],
])(
  'a transcript %s during recognition is not overwritten',
  async (_description, edits, expected) => {
    const app = await createTranscribingApp();
    const recognition = interceptRecognition(app);
    const { id } = await app.addVoiceCapture();
    const finishRecognition = await recognition;
    for (const text of edits) await app.services.captures.editCaptureText(id, text);

    finishRecognition('recognised words');
    await app.services.transcription.processPendingWork();

    expect(await getTranscript(app, id)).toBe(expected);
  },
);

test('a recording sorted during recognition is found by its transcript', async () => {
  const app = await createTranscribingApp();
  const recognition = interceptRecognition(app);
  const { id } = await app.addVoiceCapture();
  const finishRecognition = await recognition;
  await app.services.captures.convertCaptures([id], () => [
    { type: 'memory', title: 'Voice note' },
  ]);

  finishRecognition('the gate code');
  await app.services.transcription.processPendingWork();

  const { results } = await app.services.search.searchItems('gate');
  expect(results).toMatchObject([{ item: { type: 'memory' } }]);
});

test('a recording purged during recognition stays deleted', async () => {
  const app = await createTranscribingApp();
  const recognition = interceptRecognition(app);
  const { id } = await app.addVoiceCapture();
  const finishRecognition = await recognition;
  await app.services.trash.moveToTrash([id]);
  await app.services.trash.emptyTrash();

  finishRecognition('recognised words');
  await app.services.transcription.processPendingWork();

  expect(await app.services.captures.getCapture(id)).toBeNull();
});

test('a recording in Trash is transcribed only after it is restored', async () => {
  const app = await createTestApp();
  const { id } = await app.addVoiceCapture();
  const deletion = await app.services.trash.moveToTrash([id]);
  await app.services.settings.updateSettings({ transcribe: true });
  await app.services.transcription.processPendingWork();
  expect(app.platform.transcriber.requestedUris).toEqual([]);

  await deletion.undo();

  await expect.poll(() => getTranscript(app, id)).toBe('buy milk');
});

test('a recording without speech stays a voice note and is not retried', async () => {
  const app = await createTranscribingApp();
  app.platform.transcriber.recognizeSpeech = async () => ' ';
  const { id } = await addProcessedRecording(app);

  await app.restartApp();

  expect(await getTranscript(app, id)).toBeNull();
  expect(app.platform.transcriber.requestedUris).toHaveLength(1);
});

test('a failure leaves the capture and its audio unchanged', async () => {
  silenceWarnings();
  const app = await createTranscribingApp();
  app.platform.transcriber.recognizeSpeech = rejectRecognition;

  const capture = await addProcessedRecording(app);

  expect(await app.services.captures.getCapture(capture.id)).toEqual(capture);
  expect(await app.platform.files.listFileNames('audio')).toEqual([capture.audioPath]);
});

test('a failure is counted for Settings', async () => {
  silenceWarnings();
  const app = await createTranscribingApp();
  app.platform.transcriber.recognizeSpeech = rejectRecognition;

  await addProcessedRecording(app);

  expect(await app.services.transcription.countRecordings()).toEqual({
    waitingCount: 0,
    failedCount: 1,
  });
});

test('a recording that failed twice runs again only on request', async () => {
  silenceWarnings();
  const app = await createTranscribingApp();
  app.platform.transcriber.recognizeSpeech = rejectRecognition;
  const { id } = await addProcessedRecording(app);
  await app.restartApp();
  app.platform.transcriber.recognizeSpeech = async () => 'third attempt';
  await app.restartApp();
  expect(await getTranscript(app, id)).toBeNull();

  await app.services.transcription.retryFailedRecordings();

  await expect.poll(() => getTranscript(app, id)).toBe('third attempt');
});

test('a file that ends the process is attempted only twice', async () => {
  const app = await createTranscribingApp();
  const firstAttempt = interceptRecognition(app);
  await app.addVoiceCapture();
  await firstAttempt;
  const secondAttempt = interceptRecognition(app);
  void app.restartApp();
  await secondAttempt;

  await app.restartApp();

  expect(app.platform.transcriber.requestedUris).toHaveLength(2);
});

test('a recognition that never ends times out, and the next recording runs', async () => {
  silenceWarnings();
  const app = await createTranscribingApp();
  const recognition = interceptRecognition(app);
  await app.addVoiceCapture(10_000);
  await recognition;
  app.platform.transcriber.recognizeSpeech = async () => 'second recording';
  const { id } = await app.addVoiceCapture();

  app.platform.clock.advanceBy(40_000);

  await expect.poll(() => getTranscript(app, id)).toBe('second recording');
});

test('a background failure notifies deferred listeners once', async () => {
  silenceWarnings();
  const app = await createTranscribingApp();
  const listener = vi.fn();
  app.services.transcription.addDeferredListener(listener);
  app.platform.lifecycle.setForeground(false);
  app.platform.transcriber.recognizeSpeech = rejectRecognition;

  await addProcessedRecording(app);
  await app.services.processPendingWork();

  expect(listener).toHaveBeenCalledOnce();
});

test.each([
  ['a failure', rejectRecognition],
  ['an empty result', async () => ''],
])('%s in the background is retried in the foreground', async (_description, recognizeSpeech) => {
  silenceWarnings();
  const app = await createTranscribingApp();
  app.platform.lifecycle.setForeground(false);
  app.platform.transcriber.recognizeSpeech = recognizeSpeech;
  const { id } = await addProcessedRecording(app);
  await app.restartApp();
  app.platform.transcriber.recognizeSpeech = async () => 'foreground attempt';

  app.platform.lifecycle.setForeground(true);

  await expect.poll(() => getTranscript(app, id)).toBe('foreground attempt');
});

test('recordings wait for the language download without using an attempt', async () => {
  const app = await createTranscribingApp();
  app.platform.transcriber.availability = 'languageNotInstalled';
  const { id } = await addProcessedRecording(app);
  await app.restartApp();
  expect(app.platform.transcriber.requestedUris).toEqual([]);

  await app.services.transcription.downloadLanguage();

  await expect.poll(() => getTranscript(app, id)).toBe('buy milk');
});

test('recordings wait while the microphone permission is missing', async () => {
  const app = await createTranscribingApp();
  app.platform.permissions.statuses.microphone = 'denied';

  await addProcessedRecording(app);

  expect(await app.services.transcription.countRecordings()).toEqual({
    waitingCount: 1,
    failedCount: 0,
  });
});
