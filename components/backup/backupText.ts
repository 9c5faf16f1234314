import type { PauseReason } from '@/services/backup/backupRules';
import type { ItemCounts } from '@/types/backup';
import { formatQuantity } from '@/utils/quantity';

export const PAUSE_TEXTS: Record<PauseReason, { title: string; message: string }> = {
  existingBackups: {
    title: 'Your Drive already has backups',
    message: 'Restore one, or back up this phone instead. Nothing is uploaded until you choose.',
  },
  fewerItems: {
    title: 'Backup is paused',
    message: 'This phone has far fewer items than your last backup, so that backup is being kept.',
  },
};

/** "2 tasks, 1 memory, 0 captures" */
export function describeCounts({ tasks, memories, captures }: ItemCounts): string {
  return [
    formatQuantity(tasks, 'task'),
    formatQuantity(memories, 'memory', 'memories'),
    formatQuantity(captures, 'capture'),
  ].join(', ');
}
