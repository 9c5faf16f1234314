import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui';

import { QuickAccessRow } from './QuickAccessRow';
import { ShadeSwitchRow } from './ShadeSwitchRow';

export function OnboardingQuickAccess(): ReactNode {
  return (
    <SettingsGroup>
      <ShadeSwitchRow />
      <QuickAccessRow control="tile" />
      <QuickAccessRow control="wide" />
    </SettingsGroup>
  );
}
