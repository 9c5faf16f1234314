import type { AppLifecycle } from '@/types/system';
import type { Transcriber, TranscriberAvailability } from '@/types/transcriber';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../platform/browserStorage';

const RECOGNITION_DELAY_MS = 800;

export type TranscriberMode = TranscriberAvailability | 'foregroundOnly' | 'failing';

interface TranscriberState {
  mode: TranscriberMode;
  transcript: string;
}

export interface SimulatedTranscriber extends Transcriber {
  store: StoreApi<TranscriberState>;
}

/** Returns the text typed in the panel. A browser's own recogniser would upload the audio. */
export function createSimulatedTranscriber(lifecycle: AppLifecycle): SimulatedTranscriber {
  const store = createPersistedStore<TranscriberState>('phone', 'transcriber', {
    mode: 'available',
    transcript: '',
  });

  return {
    store,
    async getAvailability() {
      const { mode } = store.getState();
      return mode === 'foregroundOnly' || mode === 'failing' ? 'available' : mode;
    },
    downloadLanguage: async () => store.setState({ mode: 'available' }),
    async transcribeFile() {
      await new Promise((resolve) => setTimeout(resolve, RECOGNITION_DELAY_MS));
      const { mode, transcript } = store.getState();
      if (mode === 'failing' || (mode === 'foregroundOnly' && !lifecycle.isForeground())) {
        throw new Error(`Transcriber mode is ${mode}`);
      }
      return transcript;
    },
  };
}
