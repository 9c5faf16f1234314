import { AUDIO_DIRECTORY } from '@/constants/storage';

/** A file name that cannot leave its directory. */
export const PLAIN_FILE_NAME_PATTERN = /^[\w-][\w.-]{0,199}$/;

/** Converts an item's `audioPath` to a `FileStore` path. */
export function getAudioFilePath(audioPath: string): string {
  return `${AUDIO_DIRECTORY}/${audioPath}`;
}

/** The name of a recording inside a backup or an exported zip. */
export function getAudioEntryName(audioPath: string): string {
  return `audio/${audioPath}`;
}
