import type { ReactNode } from 'react';

import { BackupSettingsRow } from '@/components/backup/BackupSettingsRow';
import { CaptureSettings } from '@/components/quickAccess/CaptureSettings';
import { ReminderSettingsRow } from '@/components/reminders/ReminderSettingsRow';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { TrashRetentionRow } from '@/components/settings/TrashRetentionRow';
import { AiSettingsRow } from '@/components/sorting/AiSettingsRow';
import { TransferSettingsRows } from '@/components/transfer/TransferSettingsRows';
import { Screen, SettingsGroup } from '@/components/ui';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <CaptureSettings />
      <SettingsGroup title="After capture">
        <ReminderSettingsRow />
        <AiSettingsRow />
      </SettingsGroup>
      <SettingsGroup title="Your data">
        <BackupSettingsRow />
        <TransferSettingsRows />
        <TrashRetentionRow />
      </SettingsGroup>
      <PrivacySettings />
    </Screen>
  );
}
