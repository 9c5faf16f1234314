import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  setAudioModeAsync,
} from 'expo-audio';

import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { OhAlso } from '@/modules/ohalso';
import { RAW_RECORDING_EXTENSION } from '@/modules/ohalso/constants';
import { createRecorderBusyError } from '@/services/recording/recordingErrors';
import type { Recorder, RecordingRequest, RecordingSession } from '@/types/recorder';

/** ADTS frames stand alone, so a file that a kill cuts off can still be converted and played. */
function buildRecordingOptions(id: string): Partial<RecordingOptions> {
  return {
    directory: 'document',
    fileName: id,
    extension: RAW_RECORDING_EXTENSION,
    sampleRate: LIMITS.audioSampleRateHz,
    numberOfChannels: 1,
    bitRate: LIMITS.audioBitRate,
    isMeteringEnabled: true,
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  };
}

async function startAudioRecorder(id: string): Promise<AudioRecorder> {
  await setAudioModeAsync({ allowsRecording: true, allowsBackgroundRecording: true });
  const options = buildRecordingOptions(id);
  const recorder = new AudioModule.AudioRecorder(options);
  try {
    await recorder.prepareToRecordAsync(options);
    // A native timer, so the limit also holds while the app is in the background.
    recorder.record({ forDuration: LIMITS.maxRecordingMs / SECOND_MS });
    await OhAlso.signalRecordingStarted(id);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

async function startRecording({ id, onEnded }: RecordingRequest): Promise<RecordingSession> {
  if (!(await OhAlso.beginRecording(id))) throw createRecorderBusyError();
  const interruptionSubscription = OhAlso.addListener('onRecordingInterrupted', (event) => {
    if (event.id === id) onEnded();
  });

  const recorder = await startAudioRecorder(id).catch(async (error: unknown) => {
    interruptionSubscription.remove();
    await OhAlso.cancelRecording(id);
    throw error;
  });
  const statusSubscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) onEnded();
  });

  async function releaseRecorder(): Promise<void> {
    interruptionSubscription.remove();
    statusSubscription.remove();
    // `stop` rejects once the activity is destroyed. `release` then closes the ADTS file intact.
    if (recorder.isRecording) await recorder.stop().catch(() => undefined);
    recorder.release();
  }

  return {
    getDurationMs: () => recorder.currentTime * SECOND_MS,
    getAmplitude() {
      const { metering } = recorder.getStatus();
      return metering === undefined ? 0 : 10 ** (metering / 20);
    },
    async stop(audioLevels) {
      await releaseRecorder();
      const audio = await OhAlso.finishRecording(id, audioLevels);
      return audio && { audioPath: audio.audioPath, durationMs: audio.durationMs };
    },
    async cancel() {
      await releaseRecorder();
      await OhAlso.cancelRecording(id);
    },
  };
}

export function createDeviceRecorder(): Recorder {
  return { startRecording };
}
