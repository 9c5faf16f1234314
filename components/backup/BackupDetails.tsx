import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundIcon, Typography } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';
import type { BackupSummary } from '@/types/backup';

import { useStyles } from './BackupDetails.styles';
import { describeCounts } from './backupText';

export function BackupDetails({ summary }: { summary: BackupSummary }): ReactNode {
  const styles = useStyles();
  const { formatDateTime } = useDateFormatter();

  return (
    <View style={styles.row}>
      <RoundIcon name="archive-outline" />
      <View style={styles.textColumn}>
        <Typography variant="bodyStrong">{formatDateTime(summary.createdAt)}</Typography>
        <Typography variant="caption">{describeCounts(summary.counts)}</Typography>
        <Typography variant="caption" color="textSecondary">
          {summary.deviceModel}
        </Typography>
      </View>
    </View>
  );
}
