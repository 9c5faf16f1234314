import { type ReactNode, useState } from 'react';

import { SettingsGroup, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupMutation } from '@/hooks/backup/useBackupMutations';
import { useDateFormatter } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { KEPT_BACKUP_COUNT, sumCounts } from '@/services/backup/backupRules';
import type { BackupOutcome, PausedOutcome } from '@/services/backup/driveBackup';

import { BackupListSheet } from './BackupListSheet';
import { DisconnectDriveRow } from './DisconnectDriveRow';
import { DriveStatusBanner } from './DriveStatusBanner';
import { OperationRow } from './OperationRow';
import { PausedBackupSheet } from './PausedBackupSheet';

export function ConnectedDriveGroup(): ReactNode {
  const { backup } = useServices();
  const { driveAccount, lastBackupAt } = useSettings();
  const { formatDateTime } = useDateFormatter();
  const showToast = useToast();
  const [isChoosingBackup, setIsChoosingBackup] = useState(false);
  const [pausedOutcome, setPausedOutcome] = useState<PausedOutcome | null>(null);

  function showOutcome(outcome: BackupOutcome): void {
    if (outcome.status === 'paused' && sumCounts(outcome.counts) > 0) setPausedOutcome(outcome);
    else if (outcome.status === 'uploaded') showToast({ message: 'Backed up' });
    else showToast({ message: 'Nothing to back up yet' });
  }
  const driveBackup = useBackupMutation(backup.backUpNow, showOutcome);

  return (
    <>
      <DriveStatusBanner
        onBackUp={() => driveBackup.mutate('manual')}
        onRestore={() => setIsChoosingBackup(true)}
      />
      <SettingsGroup
        title="Google Drive"
        footnote={`Backs up daily on Wi-Fi when something has changed. The latest ${KEPT_BACKUP_COUNT} backups are kept.`}
      >
        <SettingsRow
          icon="person-circle-outline"
          title="Account"
          description={driveAccount ?? ''}
        />
        <OperationRow
          kind="driveBackup"
          icon="cloud-upload-outline"
          title="Back up now"
          description={
            lastBackupAt
              ? `Last backup: ${formatDateTime(lastBackupAt)}`
              : 'No backup from this phone yet'
          }
          onPress={() => driveBackup.mutate('manual')}
        />
        <OperationRow
          kind="driveRestore"
          icon="cloud-download-outline"
          title="Restore from Drive"
          onPress={() => setIsChoosingBackup(true)}
        />
        <DisconnectDriveRow />
      </SettingsGroup>
      <BackupListSheet isOpen={isChoosingBackup} onClose={() => setIsChoosingBackup(false)} />
      {pausedOutcome && (
        <PausedBackupSheet
          outcome={pausedOutcome}
          onConfirm={() => driveBackup.mutate('confirmed')}
          onClose={() => setPausedOutcome(null)}
        />
      )}
    </>
  );
}
