import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Card, EmptyState, LoadingState, Sheet } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation, useRestore } from '@/hooks/backup/useBackupMutations';
import { isBackupError } from '@/services/backup/backupErrors';
import type { StoredBackup } from '@/types/backup';
import { getUserMessage } from '@/utils/errors';

import { BackupDetails } from './BackupDetails';

function BackupList({ onSelect }: { onSelect(backup: StoredBackup): void }): ReactNode {
  const { backup } = useServices();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['backups'],
    queryFn: ({ signal }) => backup.listBackups(signal),
  });
  const reconnect = useBackupMutation(backup.connectDrive, () => void refetch());

  if (isFetching || reconnect.isPending) return <LoadingState />;
  if (!data) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Couldn't load your backups"
        message={getUserMessage(error)}
        action={
          isBackupError(error, 'consentLost')
            ? { label: 'Reconnect Drive', onPress: () => reconnect.mutate() }
            : { label: 'Try again', onPress: () => void refetch() }
        }
      />
    );
  }
  if (data.length === 0) {
    return (
      <EmptyState
        icon="cloud-outline"
        title="No backup found"
        message="This Google account has no OhAlso backup yet."
      />
    );
  }
  return data.map((storedBackup) => (
    <Card key={storedBackup.id} onPress={() => onSelect(storedBackup)}>
      <BackupDetails summary={storedBackup} />
    </Card>
  ));
}

interface BackupListSheetProps {
  isOpen: boolean;
  onClose(): void;
  onRestored?(): void;
}

export function BackupListSheet({ isOpen, onClose, onRestored }: BackupListSheetProps): ReactNode {
  const { backup } = useServices();
  const startRestore = useRestore(backup.restoreFromDrive, onRestored);

  function selectBackup(storedBackup: StoredBackup): void {
    onClose();
    startRestore(storedBackup);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose a backup">
      <BackupList onSelect={selectBackup} />
    </Sheet>
  );
}
