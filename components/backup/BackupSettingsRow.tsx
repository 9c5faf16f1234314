import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SettingsRow } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import type { Settings } from '@/services/settings/settings.schema';

function getStatusLabel({ backupEnabled, backupFailure, backupPauseReason }: Settings): string {
  if (!backupEnabled) return 'Off';
  if (backupFailure) return 'Needs a look';
  return backupPauseReason ? 'Paused' : 'On';
}

export function BackupSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const settings = useSettings();
  const { formatDateTime } = useDateFormatter();
  const { lastBackupAt } = settings;

  return (
    <SettingsRow
      icon="cloud-outline"
      title="Backup"
      description={lastBackupAt ? `Last backup: ${formatDateTime(lastBackupAt)}` : undefined}
      value={getStatusLabel(settings)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
