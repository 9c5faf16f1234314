import type { ReactNode } from 'react';

import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { TrashRetentionRow } from '@/components/settings/TrashRetentionRow';
import { Screen, SettingsGroup } from '@/components/ui';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <SettingsGroup title="Your data">
        <TrashRetentionRow />
      </SettingsGroup>
      <PrivacySettings />
    </Screen>
  );
}
