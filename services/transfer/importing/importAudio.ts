import { AUDIO_DIRECTORY } from '@/constants/storage';
import type { ZipReader } from '@/services/archive/zipReader';
import { getAudioFilePath } from '@/services/audio/audioFiles';
import { holdAudio, releaseAudio } from '@/services/audio/audioHolds.repository';
import type { CoreServices } from '@/services/coreServices';
import type { SqlExecutor } from '@/types/database';

import { IMPORT_AUDIO_DIRECTORY } from '../transferPaths';

export const IMPORT_AUDIO_HOLDER = 'import';

/** Installs the recordings of one batch at a time. */
export interface AudioInstaller {
  /** Extracts to the work directory. Does nothing when the phone already has `audioPath`. */
  stageAudio(entryName: string, audioPath: string, onChunk: () => void): Promise<void>;
  /** Commit this first, so that after a kill the files are deleted and not adopted as captures. */
  holdStagedAudio(): Promise<void>;
  /** Call inside the transaction, after inserting the items, so that no clean-up runs between. */
  installStagedAudio(transaction: SqlExecutor): Promise<void>;
}

export function createAudioInstaller(
  { database, platform: { files } }: CoreServices,
  zip: ZipReader,
): AudioInstaller {
  const entriesByName = new Map(zip.entries.map((entry) => [entry.name, entry]));
  const stagedPaths = new Set<string>();

  return {
    async stageAudio(entryName, audioPath, onChunk) {
      const entry = entriesByName.get(entryName);
      if (!entry) throw new Error(`The zip has no entry for audioPath ${audioPath}`);
      if (stagedPaths.has(audioPath)) return;
      if (await files.getFileInfo(getAudioFilePath(audioPath))) return;
      const stagedFilePath = `${IMPORT_AUDIO_DIRECTORY}/${audioPath}`;
      await zip.extractEntry(entry, stagedFilePath, onChunk);
      await files.syncFile(stagedFilePath);
      stagedPaths.add(audioPath);
    },
    async holdStagedAudio() {
      if (stagedPaths.size === 0) return;
      await database.runTransaction(
        (writer) => holdAudio(writer, IMPORT_AUDIO_HOLDER, [...stagedPaths]),
        { isSilent: true },
      );
    },
    async installStagedAudio(transaction) {
      for (const audioPath of stagedPaths) {
        await files.moveFile(`${IMPORT_AUDIO_DIRECTORY}/${audioPath}`, getAudioFilePath(audioPath));
      }
      if (stagedPaths.size > 0) await files.syncDirectory(AUDIO_DIRECTORY);
      stagedPaths.clear();
      await releaseAudio(transaction, IMPORT_AUDIO_HOLDER);
    },
  };
}
