/** `FileStore` directory of recordings. The Kotlin module writes to the same directory. */
export const AUDIO_DIRECTORY = 'audio';
