import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui';
import { KEPT_BACKUP_COUNT, sumCounts } from '@/services/backup/backupRules';
import type { PausedOutcome } from '@/services/backup/driveBackup';
import { formatQuantity } from '@/utils/quantity';

interface PausedBackupSheetProps {
  outcome: PausedOutcome;
  onConfirm(): void;
  onClose(): void;
}

export function PausedBackupSheet({ outcome, ...sheetProps }: PausedBackupSheetProps): ReactNode {
  const localItems = formatQuantity(sumCounts(outcome.counts), 'item');
  const backedUpCount = sumCounts(outcome.newestBackup.counts);

  return (
    <ConfirmSheet
      isOpen
      title="Back up this phone?"
      message={`This phone has ${localItems} and your newest backup has ${backedUpCount}. Drive keeps the latest ${KEPT_BACKUP_COUNT} backups, so new ones replace the older ones.`}
      confirmLabel="Back up this phone"
      cancelLabel="Not now"
      {...sheetProps}
    />
  );
}
