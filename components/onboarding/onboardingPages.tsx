import type { ReactNode } from 'react';

import { OnboardingQuickAccess } from '@/components/quickAccess/OnboardingQuickAccess';
import { OnboardingTranscription } from '@/components/transcription/OnboardingTranscription';

import {
  CaptureIllustration,
  PrivacyIllustration,
  SortIllustration,
} from './OnboardingIllustrations';

export interface OnboardingPage {
  title: string;
  message: string;
  illustration: ReactNode;
  /** Optional controls under the message. */
  offer?: ReactNode;
}

export const ONBOARDING_PAGES: OnboardingPage[] = [
  {
    title: 'Catch it before it goes',
    message: 'Type it or say it in a tap or two, from anywhere on your phone.',
    illustration: <CaptureIllustration />,
    offer: <OnboardingQuickAccess />,
  },
  {
    title: 'Sort it later. Or never.',
    message:
      'Make it a Task or a Memory when you feel like it. Allow notifications, and it comes back on time either way.',
    illustration: <SortIllustration />,
  },
  {
    title: 'It stays on your phone',
    message: 'No account. AI and backup are off until you turn them on.',
    illustration: <PrivacyIllustration />,
    offer: <OnboardingTranscription />,
  },
];
