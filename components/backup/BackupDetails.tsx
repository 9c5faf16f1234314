import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RoundIcon, StyledText } from '@/components/ui';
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
        <StyledText variant="bodyStrong">{formatDateTime(summary.createdAt)}</StyledText>
        <StyledText variant="caption">{describeCounts(summary.counts)}</StyledText>
        <StyledText variant="caption" color="textSecondary">
          {summary.deviceModel}
        </StyledText>
      </View>
    </View>
  );
}
