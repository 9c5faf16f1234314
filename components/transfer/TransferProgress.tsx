import type { ReactNode } from 'react';

import { Button, Card, ProgressBar, Typography } from '@/components/ui';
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
      <Typography variant="bodyStrong" aria-live="polite">
        {PHASE_LABELS[phase]}
      </Typography>
      <ProgressBar label={PHASE_LABELS[phase]} progress={progress} />
      {phase === 'importing' && (
        <Typography variant="caption" color="textSecondary">
          You can keep using OhAlso while this runs.
        </Typography>
      )}
      {phase !== 'undoing' && (
        <Button variant="neutral" label="Cancel" onPress={transfer.cancelOperation} />
      )}
    </Card>
  );
}
