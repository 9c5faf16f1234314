export const IMPORT_DIRECTORY = 'transfer/import';
/** The copy of the picked file. It exists from the preview until the import ends. */
export const IMPORT_SOURCE_PATH = `${IMPORT_DIRECTORY}/source`;
export const IMPORT_AUDIO_DIRECTORY = `${IMPORT_DIRECTORY}/audio`;

/** Holds the file that was last handed to the share sheet. */
export const EXPORT_DIRECTORY = 'transfer/export';
