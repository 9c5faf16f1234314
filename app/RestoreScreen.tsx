import { type ReactNode, useState } from 'react';

import { BackupListSheet } from '@/components/backup/BackupListSheet';
import { FileRestoreRow } from '@/components/backup/FileRestoreRow';
import { OperationRow } from '@/components/backup/OperationRow';
import { RestoreConfirmSheet } from '@/components/backup/RestoreConfirmSheet';
import { Screen, SettingsGroup, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';
import { useFinishOnboarding } from '@/hooks/useFinishOnboarding';
import { useSettings } from '@/hooks/useSettings';

/** Opens from onboarding, and ends it after a restore. */
export function RestoreScreen(): ReactNode {
  const { backup } = useServices();
  const { driveAccount } = useSettings();
  const finishOnboarding = useFinishOnboarding();
  const [isChoosingBackup, setIsChoosingBackup] = useState(false);
  const connect = useBackupMutation(backup.connectDrive, setIsChoosingBackup);

  return (
    <Screen title="Restore">
      <StyledText color="textSecondary">
        Welcome back. A backup brings your tasks, memories, recordings and settings to this phone.
      </StyledText>
      <SettingsGroup footnote="Connecting Google Drive also turns on the daily backup. You can turn it off in Settings.">
        <OperationRow
          kind="driveRestore"
          icon="cloud-download-outline"
          title="Restore from Drive"
          description={connect.isPending ? 'Connecting…' : (driveAccount ?? undefined)}
          isDisabled={connect.isPending}
          onPress={() => connect.mutate()}
        />
        <FileRestoreRow onRestored={finishOnboarding} />
      </SettingsGroup>
      <BackupListSheet
        isOpen={isChoosingBackup}
        onClose={() => setIsChoosingBackup(false)}
        onRestored={finishOnboarding}
      />
      <RestoreConfirmSheet />
    </Screen>
  );
}
