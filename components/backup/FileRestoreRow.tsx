import type { ReactNode } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation, useRestore } from '@/hooks/backup/useBackupMutations';

import { OperationRow } from './OperationRow';

export function FileRestoreRow({ onRestored }: { onRestored?(): void }): ReactNode {
  const { backup, platform } = useServices();
  const startRestore = useRestore(backup.restoreFromFile, onRestored);
  const picker = useBackupMutation(platform.sharing.pickFile, (file) => {
    if (file) startRestore(file);
  });

  return (
    <OperationRow
      kind="fileRestore"
      icon="folder-open-outline"
      title="Restore from a file"
      isDisabled={picker.isPending}
      onPress={() => picker.mutate()}
    />
  );
}
