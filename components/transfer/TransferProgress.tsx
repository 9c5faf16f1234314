import type { ReactNode } from 'react';

import { Button, Card, ProgressBar, StyledText } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { TransferActivity } from '@/services/transfer/transferState';

import { useStyles } from './TransferProgress.styles';

const PHASE_LABELS: Record<TransferActivity['phase'], string> = {
  reading: 'Reading the file…',
  importing: 'Importing…',
  undoing: 'Undoing the import…',
  exporting: 'Exporting…',
};

export function TransferProgress({ phase, progress }: TransferActivity): ReactNode {
  const styles = useStyles();
  const { transfer } = useServices();
  return (
    <Card style={styles.card}>
      <StyledText variant="bodyStrong" aria-live="polite">
        {PHASE_LABELS[phase]}
      </StyledText>
      <ProgressBar label={PHASE_LABELS[phase]} progress={progress} />
      {phase === 'importing' && (
        <StyledText variant="caption" color="textSecondary">
          You can keep using OhAlso while this runs.
        </StyledText>
      )}
      {phase !== 'undoing' && (
        <Button variant="neutral" label="Cancel" onPress={transfer.cancelOperation} />
      )}
    </Card>
  );
}
