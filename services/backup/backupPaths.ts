/** Temporary files of the running operation. */
export const WORK_DIRECTORY = 'backup/work';
export const WORK_ARCHIVE_PATH = `${WORK_DIRECTORY}/archive.zip`;
export const WORK_DATABASE_PATH = `${WORK_DIRECTORY}/database.db`;
export const WORK_AUDIO_DIRECTORY = `${WORK_DIRECTORY}/audio`;

export const SAFETY_COPY_DIRECTORY = 'backup/safety';
/** The archive that was last handed to the share sheet. */
export const SHARED_ARCHIVE_DIRECTORY = 'backup/shared';

export function getSafetyCopyPath(id: string): string {
  return `${SAFETY_COPY_DIRECTORY}/${id}.db`;
}
