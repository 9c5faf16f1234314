import type { ReactNode } from 'react';

import { TranscriptionRows } from '@/components/transcription/TranscriptionRows';
import { SettingsGroup } from '@/components/ui';

import { QuickAccessRow } from './QuickAccessRow';
import { ShadeSwitchRow } from './ShadeSwitchRow';

export function CaptureSettings(): ReactNode {
  return (
    <SettingsGroup title="Capture">
      <ShadeSwitchRow />
      <QuickAccessRow control="tile" />
      <QuickAccessRow control="wide" />
      <QuickAccessRow control="small" />
      <TranscriptionRows />
    </SettingsGroup>
  );
}
