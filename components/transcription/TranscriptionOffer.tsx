import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useHomePromptSlot } from '@/hooks/useHomePromptSlot';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useSpeechLanguage, useTranscriptionCounts } from '@/hooks/useTranscription';

const OFFER_MESSAGE = 'Then you can search them and get reminders. Audio stays on this phone.';

/** Separate from `TranscriptionOffer`, so that a normal start does not query the speech service. */
function OfferBanner(): ReactNode {
  const updateSettings = useUpdateSettings();
  const { availability, isSupported, downloadLanguage } = useSpeechLanguage();
  const isVisible = useHomePromptSlot('offer', isSupported);
  const needsDownload = availability === 'languageNotInstalled';

  function answerOffer(transcribe: boolean): void {
    if (transcribe && needsDownload) downloadLanguage();
    void updateSettings({ transcribe, transcriptionOffered: true });
  }

  if (!isVisible) return null;
  return (
    <Banner
      icon="text-outline"
      title="Turn voice notes into text?"
      message={
        needsDownload ? `${OFFER_MESSAGE} Android downloads your language first.` : OFFER_MESSAGE
      }
      action={{ label: 'Transcribe', onPress: () => answerOffer(true) }}
      secondaryAction={{ label: 'No thanks', onPress: () => answerOffer(false) }}
    />
  );
}

/** Shown on Home from the first recording until it is answered. */
export function TranscriptionOffer(): ReactNode {
  const { transcribe, transcriptionOffered } = useSettings();
  const isUnanswered = !transcribe && !transcriptionOffered;
  const { waitingCount } = useTranscriptionCounts({ isEnabled: isUnanswered, isLowPriority: true });
  return isUnanswered && waitingCount > 0 ? <OfferBanner /> : null;
}
