import { LIMITS } from '@/constants/limits';

const HEADER_SIZE_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes mono 16-bit samples at `audioSampleRateHz` as a WAV file. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, LIMITS.audioSampleRateHz, true);
  header.setUint32(28, LIMITS.audioSampleRateHz * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);

  new Int16Array(bytes.buffer, HEADER_SIZE_BYTES).set(samples);
  return bytes;
}
