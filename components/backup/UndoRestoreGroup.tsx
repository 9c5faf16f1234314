import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, SettingsGroup, SettingsRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupActivity } from '@/hooks/backup/useBackupActivity';
import { useUndoRestore } from '@/hooks/backup/useBackupMutations';
import { useDateFormatter } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { UNDO_PERIOD_DAYS } from '@/services/backup/backupRules';

import { OperationRow } from './OperationRow';

export function UndoRestoreGroup(): ReactNode {
  const { backup } = useServices();
  const { formatDate, formatDateTime } = useDateFormatter();
  const activity = useBackupActivity();
  const runAction = useRunAction();
  const undoRestore = useUndoRestore();
  const [openSheet, setOpenSheet] = useState<'undo' | 'delete' | null>(null);
  const { data: safetyCopy } = useDatabaseQuery(['safetyCopy'], backup.findSafetyCopy);
  if (!safetyCopy) return null;

  const expiryDate = formatDate(dayjs(safetyCopy.createdAt).add(UNDO_PERIOD_DAYS, 'day'));
  return (
    <>
      <SettingsGroup
        title="Last restore"
        footnote={`The data it replaced stays on this phone until ${expiryDate}.`}
      >
        <OperationRow
          kind="undo"
          icon="arrow-undo-outline"
          title="Undo restore"
          description={`Restored: ${formatDateTime(safetyCopy.createdAt)}`}
          onPress={() => setOpenSheet('undo')}
        />
        <SettingsRow
          icon="trash-outline"
          title="Delete the replaced data"
          isDestructive
          isDisabled={activity !== null}
          trailing={null}
          onPress={() => setOpenSheet('delete')}
        />
      </SettingsGroup>
      <ConfirmSheet
        isOpen={openSheet === 'undo'}
        title="Undo the restore?"
        message="This brings back what you had before it. Anything you have added or written in since is kept. The other restored items go."
        confirmLabel="Undo restore"
        onConfirm={undoRestore}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDestructive
        title="Delete the replaced data?"
        message="What you had before restoring is deleted forever, and the restore can't be undone."
        confirmLabel="Delete forever"
        onConfirm={() => void runAction(backup.deleteSafetyCopies, 'Deleted')}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
