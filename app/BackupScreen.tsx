import type { ReactNode } from 'react';

import { BackupFileGroup } from '@/components/backup/BackupFileGroup';
import { ConnectDriveCard } from '@/components/backup/ConnectDriveCard';
import { ConnectedDriveGroup } from '@/components/backup/ConnectedDriveGroup';
import { RestoreConfirmSheet } from '@/components/backup/RestoreConfirmSheet';
import { UndoRestoreGroup } from '@/components/backup/UndoRestoreGroup';
import { Screen } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

export function BackupScreen(): ReactNode {
  const { backupEnabled } = useSettings();
  return (
    <Screen title="Backup">
      {backupEnabled ? <ConnectedDriveGroup /> : <ConnectDriveCard />}
      <BackupFileGroup />
      <UndoRestoreGroup />
      <RestoreConfirmSheet />
    </Screen>
  );
}
