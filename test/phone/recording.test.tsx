import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { audioState } from './native/audio';
import { ohAlsoModule, RECORDING_DURATION_SEC } from './native/ohAlso';
import { loadServices } from './support/appProcess';
import { listInboxCaptures } from './support/items';
import { openHome, pressButton, pressHardwareBack, waitForSheet } from './support/phone';

const VOICE_CAPTURE = { kind: 'voice', durationSec: RECORDING_DURATION_SEC };

async function pressRecord() {
  await openHome();
  await pressButton('Capture');
  await pressButton('Record');
}

async function startRecording() {
  await pressRecord();
  await waitForSheet('Recording');
}

test('Record starts expo-audio in the format that transcription needs', async () => {
  await startRecording();

  const preparedOptions = { outputFormat: 'aac_adts', sampleRate: 16_000, numberOfChannels: 1 };
  expect(audioState.recorders).toMatchObject([{ isRecording: true, preparedOptions }]);
});

test('Stop saves one capture, although the outbox also holds it', async () => {
  await startRecording();

  await pressButton('Stop');
  await screen.findByText('Saved');
  await act((await loadServices()).processPendingWork);

  expect(await listInboxCaptures()).toMatchObject([VOICE_CAPTURE]);
});

test('Back saves the recording', async () => {
  await startRecording();

  await pressHardwareBack();

  await screen.findByText('Saved');
  expect(await listInboxCaptures()).toMatchObject([VOICE_CAPTURE]);
});

test('a call saves the recording so far', async () => {
  const beginRecording = jest.spyOn(ohAlsoModule, 'beginRecording');
  await startRecording();
  const [id] = beginRecording.mock.lastCall!;

  await act(() => ohAlsoModule.emit('onRecordingInterrupted', { id }));

  await screen.findByText('Saved. The recording was interrupted.');
  expect(await listInboxCaptures()).toMatchObject([VOICE_CAPTURE]);
});

test('Cancel releases the microphone and saves nothing', async () => {
  await startRecording();

  await pressButton('Cancel');

  await waitFor(() => expect(audioState.recorders).toMatchObject([{ isReleased: true }]));
  expect(await listInboxCaptures()).toEqual([]);
});

test('a denied microphone opens the explainer', async () => {
  audioState.isPermissionGranted = false;

  await pressRecord();

  await waitForSheet('Recording needs the microphone');
  expect(audioState.recorders).toEqual([]);
});

test('a saved recording plays through expo-video', async () => {
  await startRecording();
  await pressButton('Stop');

  await pressButton('Play');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
