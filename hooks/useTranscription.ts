import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { TranscriptionCounts } from '@/services/transcription/transcription.repository';
import type { TranscriberAvailability } from '@/types/transcriber';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useToast } from './useToast';

interface SpeechLanguage {
  /** Undefined while it is unknown. */
  availability: TranscriberAvailability | undefined;
  /** True when the language is installed or can be downloaded. */
  isSupported: boolean;
  isDownloading: boolean;
  downloadLanguage(): void;
}

export function useTranscriptionCounts({
  isEnabled,
  isLowPriority,
}: {
  isEnabled: boolean;
  isLowPriority?: boolean;
}): TranscriptionCounts {
  const { transcription } = useServices();
  const { data, refetch } = useDatabaseQuery(
    ['transcriptionCounts'],
    transcription.countRecordings,
    { isEnabled, isLowPriority },
  );

  // A failed attempt changes the counts without a commit.
  useEffect(() => {
    if (isEnabled) return transcription.addActiveCaptureListener(() => void refetch());
  }, [isEnabled, transcription, refetch]);

  return data ?? { waitingCount: 0, failedCount: 0 };
}

export function useSpeechLanguage(): SpeechLanguage {
  const { platform, transcription } = useServices();
  const { lifecycle, transcriber } = platform;
  const showToast = useToast();
  const { data: availability, refetch } = useQuery({
    queryKey: ['transcriberAvailability'],
    queryFn: () => transcriber.getAvailability(),
  });
  const download = useMutation({
    mutationFn: transcription.downloadLanguage,
    async onSuccess() {
      const isInstalled = (await refetch()).data === 'available';
      showToast({
        message: isInstalled ? 'Language downloaded' : 'Android will finish the download',
      });
    },
    onError: () =>
      showToast({
        message: "Couldn't download the language. Check your connection.",
        isError: true,
      }),
  });

  useEffect(() => lifecycle.addChangeListener(() => void refetch()), [lifecycle, refetch]);

  return {
    availability,
    isSupported: availability === 'available' || availability === 'languageNotInstalled',
    isDownloading: download.isPending,
    downloadLanguage: () => download.mutate(),
  };
}
