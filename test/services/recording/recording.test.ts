import { describe, expect, test, vi } from 'vitest';

import { LIMITS } from '@/constants/limits';
import { AUDIO_DIRECTORY } from '@/constants/storage';
import { convertAmplitudeToLevel, resampleLevels } from '@/services/recording/audioLevels';
import { createRecorderBusyError } from '@/services/recording/recordingErrors';
import { DEFAULT_TEST_TIME } from '@/test/support/fakeSystem';
import { listInboxTexts } from '@/test/support/libraryState';
import { createTestApp } from '@/test/support/testApp';

async function startTestRecording() {
  const app = await createTestApp();
  const { recording } = app.services;
  const result = new Promise((resolve) => recording.addResultListener(resolve));
  await recording.startRecording();
  return { app, recording, result, clock: app.platform.clock, recorder: app.platform.recorder };
}

describe('stopping', () => {
  test('saves a voice capture dated at the start of the recording', async () => {
    const { app, recording, clock } = await startTestRecording();
    clock.advanceBy(10_000);
    await recording.stopRecording();
    expect((await app.services.captures.listInbox()).items).toMatchObject([
      { kind: 'voice', source: 'app', durationSec: 10, createdAt: DEFAULT_TEST_TIME },
    ]);
  });

  test('stores the measured levels as the waveform', async () => {
    const { app, recording, clock, recorder } = await startTestRecording();
    recorder.amplitude = 1;
    clock.advanceBy(4800);
    recorder.amplitude = 0;
    clock.advanceBy(4800);
    await recording.stopRecording();
    const [capture] = (await app.services.captures.listInbox()).items;
    expect(capture.audioLevels).toEqual([...Array(24).fill(1), ...Array(24).fill(0)]);
  });

  test('discards a recording under one second', async () => {
    const { app, recording, clock, result } = await startTestRecording();
    clock.advanceBy(900);
    await recording.stopRecording();
    expect(await result).toEqual({ status: 'tooShort' });
    expect(await app.platform.files.listFileNames(AUDIO_DIRECTORY)).toEqual([]);
  });

  test('happens by itself at five minutes', async () => {
    const { app, clock, result } = await startTestRecording();
    clock.advanceBy(LIMITS.maxRecordingMs + 60_000);
    expect(await result).toMatchObject({ status: 'saved', stopReason: 'timeLimit' });
    expect(await listInboxTexts(app)).toEqual(['Voice note, 5:00']);
  });

  test('on an interruption saves the recording so far', async () => {
    const { app, clock, recorder, result } = await startTestRecording();
    clock.advanceBy(7000);
    recorder.interruptRecording();
    expect(await result).toMatchObject({ status: 'saved', stopReason: 'interruption' });
    expect(await listInboxTexts(app)).toEqual(['Voice note, 0:07']);
  });

  test('reports one result when Stop and an interruption coincide', async () => {
    const { recording, clock, recorder } = await startTestRecording();
    const listener = vi.fn();
    recording.addResultListener(listener);
    clock.advanceBy(2000);
    await Promise.all([recording.stopRecording(), recorder.interruptRecording()]);
    expect(listener).toHaveBeenCalledOnce();
  });

  test('keeps the audio file when the capture cannot be committed', async () => {
    const { app, recording, clock, result } = await startTestRecording();
    vi.spyOn(app.services.intake, 'saveCapture').mockRejectedValue(new Error('SQLITE_FULL'));
    clock.advanceBy(2000);
    await recording.stopRecording();
    expect(await result).toMatchObject({ status: 'failed' });
    expect(await app.platform.files.listFileNames(AUDIO_DIRECTORY)).toHaveLength(1);
  });

  test('with Cancel saves nothing', async () => {
    const { app, recording, clock } = await startTestRecording();
    clock.advanceBy(5000);
    await recording.cancelRecording();
    expect(recording.getState().status).toBe('idle');
    expect(await listInboxTexts(app)).toEqual([]);
  });
});

describe('starting', () => {
  test('twice at once opens one session', async () => {
    const { services, platform } = await createTestApp();
    const results = await Promise.all([1, 2].map(() => services.recording.startRecording()));
    expect(results).toEqual(['started', 'alreadyRecording']);
    expect(platform.recorder.requests).toHaveLength(1);
  });

  test('asks for the microphone the first time', async () => {
    const { services, platform } = await createTestApp();
    platform.permissions.statuses.microphone = 'undetermined';
    expect(await services.recording.startRecording()).toBe('started');
  });

  test.each(['denied', 'blocked'])('records nothing when the microphone is %s', async (status) => {
    const { services, platform } = await createTestApp();
    platform.permissions.statuses.microphone = status;
    expect(await services.recording.startRecording()).toBe('permissionDenied');
    expect(platform.recorder.requests).toEqual([]);
  });

  test('can be retried after the recorder was busy', async () => {
    const { services, platform } = await createTestApp();
    vi.spyOn(platform.recorder, 'startRecording').mockRejectedValueOnce(createRecorderBusyError());
    await expect(services.recording.startRecording()).rejects.toThrow('session is active');
    expect(await services.recording.startRecording()).toBe('started');
  });
});

describe('levels', () => {
  test.each([
    [0, 0],
    [0.001, 0],
    [0.0316, 0.5],
    [1, 1],
  ])('amplitude %d is level %d', (amplitude, expected) => {
    expect(convertAmplitudeToLevel(amplitude)).toBe(expected);
  });

  test('downsampling keeps the peaks', () => {
    expect(resampleLevels([0.1, 0.9, 0.2, 0.3, 0, 0], 3)).toEqual([0.9, 0.3, 0]);
  });

  test('upsampling repeats the levels', () => {
    expect(resampleLevels([0.2, 0.8], 4)).toEqual([0.2, 0.2, 0.8, 0.8]);
  });
});
