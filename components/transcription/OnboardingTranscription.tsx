import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui';
import { useSpeechLanguage } from '@/hooks/useTranscription';

import { TranscriptionRows } from './TranscriptionRows';

export function OnboardingTranscription(): ReactNode {
  const { isSupported } = useSpeechLanguage();
  if (!isSupported) return null;
  return (
    <SettingsGroup>
      <TranscriptionRows />
    </SettingsGroup>
  );
}
