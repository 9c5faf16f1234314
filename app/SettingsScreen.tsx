import type { ReactNode } from 'react';

import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { TrashRetentionRow } from '@/components/settings/TrashRetentionRow';
import { AiSettingsRow } from '@/components/sorting/AiSettingsRow';
import { Screen, SettingsGroup } from '@/components/ui';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <SettingsGroup>
        <AiSettingsRow />
      </SettingsGroup>
      <SettingsGroup title="Your data">
        <TrashRetentionRow />
      </SettingsGroup>
      <PrivacySettings />
    </Screen>
  );
}
