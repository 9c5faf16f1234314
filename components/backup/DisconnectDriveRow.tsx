import { type ReactNode, useState } from 'react';

import { ConfirmSheet, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';

export function DisconnectDriveRow(): ReactNode {
  const { backup } = useServices();
  const disconnect = useBackupMutation(backup.disconnectDrive);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        title="Disconnect Drive"
        isDisabled={disconnect.isPending}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Disconnect Drive?"
        message="Daily backups stop. The backups that are in your Drive stay there."
        confirmLabel="Disconnect"
        onConfirm={() => disconnect.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
