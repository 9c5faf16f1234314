import { type ReactNode, useState } from 'react';

import { Button, Card, SettingsGroup, Sheet, SwitchRow, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupActivity } from '@/hooks/backup/useBackupActivity';
import { useRunAction } from '@/hooks/useRunAction';
import { UNDO_PERIOD_DAYS } from '@/services/backup/backupRules';
import type { RestoreConfirmation } from '@/services/backup/operationRunner';
import type { ItemCounts } from '@/types/backup';

import { BackupDetails } from './BackupDetails';
import { describeCounts } from './backupText';

function describeReplacement(counts: ItemCounts): string {
  const hasItems = counts.tasks + counts.memories + counts.captures > 0;
  const details = hasItems ? `: ${describeCounts(counts)}` : '';
  return `It replaces what is in OhAlso on this phone${details}. You can undo that for ${UNDO_PERIOD_DAYS} days.`;
}

function ConfirmationSheet({ preview, confirmRestore }: RestoreConfirmation): ReactNode {
  const { backup } = useServices();
  const runAction = useRunAction();
  const [includesAiSettings, setIncludesAiSettings] = useState(false);
  const cancelRestore = (): void => void runAction(backup.cancelOperation);

  return (
    <Sheet
      isOpen
      isDismissible={false}
      onClose={cancelRestore}
      title="Restore this backup?"
      footer={
        <>
          <Button label="Restore" onPress={() => confirmRestore({ includesAiSettings })} />
          <Button label="Cancel" variant="neutral" onPress={cancelRestore} />
        </>
      }
    >
      <Card>
        <BackupDetails summary={preview} />
      </Card>
      <StyledText color="textSecondary">{describeReplacement(preview.replacedCounts)}</StyledText>
      {preview.ai && (
        <SettingsGroup>
          <SwitchRow
            icon="sparkles-outline"
            title="Also restore AI sorting"
            description={`Captures are then sent to ${preview.ai.baseUrl || 'your AI service'}. Backups never hold the key.`}
            isOn={includesAiSettings}
            onChange={setIncludesAiSettings}
          />
        </SettingsGroup>
      )}
    </Sheet>
  );
}

/** Opens while a verified restore waits for the user's decision. */
export function RestoreConfirmSheet(): ReactNode {
  const confirmation = useBackupActivity()?.confirmation;
  return confirmation ? <ConfirmationSheet {...confirmation} /> : null;
}
