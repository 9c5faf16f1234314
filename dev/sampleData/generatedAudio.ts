import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';

import { encodeWav } from '../recorder/wav';

const PEAK_SAMPLE_VALUE = 14_000;
const TONE_FREQUENCY_HZ = 220;

/** Amplitude from 0 to 1 that rises and falls at about the rate of speech. */
function getAmplitude(timeSec: number): number {
  return 0.15 + 0.85 * Math.abs(Math.sin(timeSec * 7) * Math.cos(timeSec * 1.3));
}

export function generateAudioLevels(durationMs: number): number[] {
  const stepSec = durationMs / SECOND_MS / LIMITS.waveformLevelCount;
  return Array.from({ length: LIMITS.waveformLevelCount }, (_, index) =>
    Number(getAmplitude(index * stepSec).toFixed(2)),
  );
}

/** A modulated tone as a WAV file. */
export function generateWavBytes(durationMs: number): Uint8Array<ArrayBuffer> {
  const sampleCount = Math.round((durationMs / SECOND_MS) * LIMITS.audioSampleRateHz);
  const samples = new Int16Array(sampleCount).map((_, index) => {
    const timeSec = index / LIMITS.audioSampleRateHz;
    const tone = Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSec);
    return tone * getAmplitude(timeSec) * PEAK_SAMPLE_VALUE;
  });
  return new Uint8Array(encodeWav(samples));
}
