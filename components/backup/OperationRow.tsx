import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type IconName, ProgressBar, SettingsRow, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupActivity } from '@/hooks/backup/useBackupActivity';
import { useRunAction } from '@/hooks/useRunAction';
import type { OperationKind, OperationPhase } from '@/services/backup/operationRunner';

import { useStyles } from './OperationRow.styles';

const PHASE_LABELS: Record<OperationPhase, string> = {
  preparing: 'Getting ready…',
  packing: 'Packing your data…',
  uploading: 'Uploading…',
  downloading: 'Downloading…',
  verifying: 'Checking the backup…',
  replacing: 'Putting everything in place…',
};

interface OperationRowProps {
  kind: OperationKind;
  icon: IconName;
  title: string;
  description?: string;
  isDisabled?: boolean;
  onPress(): void;
}

/** A settings row that shows the progress of its operation in place, and is disabled by others. */
export function OperationRow({ kind, isDisabled, ...rowProps }: OperationRowProps): ReactNode {
  const styles = useStyles();
  const { backup } = useServices();
  const activity = useBackupActivity();
  const runAction = useRunAction();

  if (activity?.kind !== kind) {
    return (
      <SettingsRow {...rowProps} isDisabled={isDisabled || activity !== null} trailing={null} />
    );
  }

  const isReplacing = activity.phase === 'replacing';
  return (
    <View style={styles.row}>
      <View style={styles.statusLine}>
        <StyledText aria-live="polite" style={styles.label}>
          {PHASE_LABELS[activity.phase]}
        </StyledText>
        {!isReplacing && (
          <Button
            variant="text"
            size="small"
            label="Cancel"
            onPress={() => void runAction(backup.cancelOperation)}
          />
        )}
      </View>
      <View style={styles.bar}>
        <ProgressBar label={rowProps.title} progress={isReplacing ? 1 : activity.progress} />
      </View>
    </View>
  );
}
