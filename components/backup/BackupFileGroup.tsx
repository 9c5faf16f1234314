import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';

import { FileRestoreRow } from './FileRestoreRow';
import { OperationRow } from './OperationRow';

export function BackupFileGroup(): ReactNode {
  const { backup } = useServices();
  const fileBackup = useBackupMutation(backup.saveBackupFile);

  return (
    <SettingsGroup
      title="Backup file"
      footnote="One file with everything in it, and no account needed. It has no password, so keep it somewhere private."
    >
      <OperationRow
        kind="fileBackup"
        icon="download-outline"
        title="Save a backup file"
        onPress={() => fileBackup.mutate()}
      />
      <FileRestoreRow />
    </SettingsGroup>
  );
}
