export type TranscriberAvailability =
  'available' | 'languageNotInstalled' | 'unsupportedLanguage' | 'unsupportedDevice';

/** Speech recognition in the phone's language. Audio never leaves the device. */
export interface Transcriber {
  getAvailability(): Promise<TranscriberAvailability>;
  /** Uses the network, so it requires a tap by the user. May resolve before the download ends. */
  downloadLanguage(): Promise<void>;
  /** Resolves to an empty string when the audio has no speech. Calls must not overlap. */
  transcribeFile(fileUri: string, signal: AbortSignal): Promise<string>;
}
