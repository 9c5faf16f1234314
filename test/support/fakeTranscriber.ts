import type { TranscriberAvailability } from '@/types/transcriber';

export function createFakeTranscriber() {
  const transcriber = {
    availability: 'available' as TranscriberAvailability,
    requestedUris: [] as string[],
    /** Replace it to choose the transcript, fail or hang. */
    recognizeSpeech: async (_signal: AbortSignal) => 'buy milk',

    getAvailability: async () => transcriber.availability,
    async downloadLanguage() {
      transcriber.availability = 'available';
    },
    transcribeFile(fileUri: string, signal: AbortSignal): Promise<string> {
      transcriber.requestedUris.push(fileUri);
      return transcriber.recognizeSpeech(signal);
    },
  };
  return transcriber;
}
