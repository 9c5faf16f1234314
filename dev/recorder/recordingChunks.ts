import { LIMITS } from '@/constants/limits';
import { SECOND_MS } from '@/constants/time';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { convertAmplitudeToLevel, resampleLevels } from '@/services/recording/audioLevels';
import type { FileStore } from '@/types/files';
import type { RecordingRequest } from '@/types/recorder';

import { getPeakAmplitude } from './microphone';
import { encodeWav } from './wav';

// A browser commits a file only when it is closed, so a live recording is a series of small files.
const SESSION_DIRECTORY = 'recording';

export type RecordingMetadata = Omit<RecordingRequest, 'onEnded'>;

export interface FinishedRecording extends RecordingMetadata {
  audioPath: string;
  durationMs: number;
  audioLevels: number[];
}

const getMetadataPath = (id: string): string => `${SESSION_DIRECTORY}/${id}.json`;
const getChunkDirectory = (id: string): string => `${SESSION_DIRECTORY}/${id}`;

export function getSamplesDurationMs(sampleCount: number): number {
  return Math.round((sampleCount / LIMITS.audioSampleRateHz) * SECOND_MS);
}

async function writeBytes(files: FileStore, filePath: string, bytes: Uint8Array): Promise<void> {
  const handle = await files.openForWriting(filePath);
  await handle.appendBytes(bytes).finally(() => handle.close());
}

export function writeMetadata(files: FileStore, metadata: RecordingMetadata): Promise<void> {
  return files.writeText(getMetadataPath(metadata.id), JSON.stringify(metadata));
}

export async function listUnfinishedRecordings(files: FileStore): Promise<RecordingMetadata[]> {
  const fileNames = await files.listFileNames(SESSION_DIRECTORY);
  const texts = await Promise.all(
    fileNames.map((fileName) => files.readText(`${SESSION_DIRECTORY}/${fileName}`)),
  );
  // An empty file is a metadata write that a reload interrupted, before any audio existed.
  return texts.filter(Boolean).map((text) => JSON.parse(text) as RecordingMetadata);
}

export function writeChunk(
  files: FileStore,
  id: string,
  chunkIndex: number,
  samples: Int16Array,
): Promise<void> {
  const bytes = new Uint8Array(samples.buffer);
  return writeBytes(files, `${getChunkDirectory(id)}/${chunkIndex}`, bytes);
}

async function readChunks(files: FileStore, id: string): Promise<Int16Array<ArrayBuffer>[]> {
  const fileNames = await files.listFileNames(getChunkDirectory(id));
  const chunks: Int16Array<ArrayBuffer>[] = [];
  for (const chunkIndex of fileNames.map(Number).sort((a, b) => a - b)) {
    const handle = await files.openForReading(`${getChunkDirectory(id)}/${chunkIndex}`);
    const bytes = await handle.readBytes(0, handle.sizeBytes).finally(() => handle.close());
    chunks.push(new Int16Array(bytes.slice().buffer));
  }
  return chunks;
}

/** Joins the chunks into a WAV file in the audio directory. Null when they hold no samples. */
export async function assembleRecording(
  files: FileStore,
  metadata: RecordingMetadata,
): Promise<FinishedRecording | null> {
  const chunks = await readChunks(files, metadata.id);
  const samples = new Int16Array(await new Blob(chunks).arrayBuffer());
  if (samples.length === 0) return null;

  const audioPath = `${metadata.id}.wav`;
  await writeBytes(files, getAudioFilePath(audioPath), encodeWav(samples));
  const levels = chunks.map((chunk) => convertAmplitudeToLevel(getPeakAmplitude(chunk)));
  return {
    ...metadata,
    audioPath,
    durationMs: getSamplesDurationMs(samples.length),
    audioLevels: resampleLevels(levels, LIMITS.waveformLevelCount),
  };
}

/** The metadata goes first, so that a partly deleted recording is never assembled again. */
export async function deleteSessionFiles(files: FileStore, id: string): Promise<void> {
  await files.deleteFile(getMetadataPath(id));
  await files.deleteDirectory(getChunkDirectory(id));
}
