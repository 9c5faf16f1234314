import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { BackupActivity } from '@/services/backup/operationRunner';

/** The running backup, restore or undo; null when there is none. */
export function useBackupActivity(): BackupActivity | null {
  const { backup } = useServices();
  return useSyncExternalStore(backup.addActivityListener, backup.getActivity);
}
