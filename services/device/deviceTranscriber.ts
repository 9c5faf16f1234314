import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as SpeechRecognition } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { findSpeechLanguage } from '@/services/transcription/speechLanguage';
import type { Transcriber } from '@/types/transcriber';

/** Android 13. Below it the library cannot read a file and ignores `requiresOnDeviceRecognition`. */
const MIN_API_LEVEL = 33;
const LANGUAGE_QUERY_TIMEOUT_MS = 10_000;
const NO_SPEECH_ERROR_CODES = ['no-speech', 'speech-timeout'];

type LanguageSupport =
  | { availability: 'available' | 'languageNotInstalled'; languageTag: string }
  | { availability: 'unsupportedLanguage' | 'unsupportedDevice' };

/** Has a timeout, because the speech service may never answer. */
function queryLanguages(): ReturnType<typeof SpeechRecognition.getSupportedLocales> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`getSupportedLocales exceeded ${LANGUAGE_QUERY_TIMEOUT_MS} ms`)),
      LANGUAGE_QUERY_TIMEOUT_MS,
    );
    void SpeechRecognition.getSupportedLocales({})
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

async function getLanguageSupport(): Promise<LanguageSupport> {
  if (
    Number(Platform.Version) < MIN_API_LEVEL ||
    !SpeechRecognition.supportsOnDeviceRecognition()
  ) {
    return { availability: 'unsupportedDevice' };
  }
  const [{ languageTag }] = getLocales();
  const { installedLocales, locales } = await queryLanguages();
  const installedTag = findSpeechLanguage(languageTag, installedLocales);
  if (installedTag) return { availability: 'available', languageTag: installedTag };
  const downloadableTag = findSpeechLanguage(languageTag, locales);
  return downloadableTag
    ? { availability: 'languageNotInstalled', languageTag: downloadableTag }
    : { availability: 'unsupportedLanguage' };
}

/** A file is recognised in segments, each of which is a final result. */
function recognizeFile(uri: string, languageTag: string, signal: AbortSignal): Promise<string> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<string>((resolve, reject) => {
    const segments: string[] = [];
    let failure: Error | null = null;

    subscriptions.push(
      SpeechRecognition.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (isFinal && segment) segments.push(segment);
      }),
      SpeechRecognition.addListener('error', ({ error }) => {
        if (!NO_SPEECH_ERROR_CODES.includes(error))
          failure = new Error(`Recognition error ${error}`);
      }),
      // Also follows every error and `abort`. Settling earlier would leak it into the next session.
      SpeechRecognition.addListener('end', () =>
        failure ? reject(failure) : resolve(segments.join(' ')),
      ),
    );
    signal.addEventListener('abort', () => SpeechRecognition.abort());

    SpeechRecognition.start({
      lang: languageTag,
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      interimResults: false,
      maxAlternatives: 1,
      audioSource: { uri, sampleRate: LIMITS.audioSampleRateHz, audioChannels: 1 },
      androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function createDeviceTranscriber(): Transcriber {
  return {
    getAvailability: async () => (await getLanguageSupport()).availability,
    async downloadLanguage() {
      const support = await getLanguageSupport();
      if (support.availability !== 'languageNotInstalled') return;
      await SpeechRecognition.androidTriggerOfflineModelDownload({ locale: support.languageTag });
    },
    async transcribeFile(fileUri, signal) {
      const support = await getLanguageSupport();
      if (support.availability !== 'available') {
        throw new Error(`Transcriber availability is ${support.availability}`);
      }
      signal.throwIfAborted();
      return recognizeFile(fileUri, support.languageTag, signal);
    },
  };
}
