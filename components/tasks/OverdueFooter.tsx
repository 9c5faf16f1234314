import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, StyledText } from '@/components/ui';
import { MAX_DISPLAYED_COUNT } from '@/constants/limits';
import { useTaskActions } from '@/hooks/useTaskActions';
import { FOLDED_OVERDUE_COUNT } from '@/hooks/useTaskSections';

import { useStyles } from './OverdueFooter.styles';
import { RescheduleChips } from './RescheduleChips';

interface OverdueFooterProps {
  count: number;
  isFolded: boolean;
  onToggleFold(): void;
}

export function OverdueFooter({ count, isFolded, onToggleFold }: OverdueFooterProps): ReactNode {
  const styles = useStyles();
  const { rescheduleOverdueTasks } = useTaskActions();
  const unfoldLabel =
    count > MAX_DISPLAYED_COUNT ? 'Show the rest' : `Show ${count - FOLDED_OVERDUE_COUNT} more`;

  return (
    <View>
      {count > FOLDED_OVERDUE_COUNT && (
        <View style={styles.row}>
          <Button
            label={isFolded ? unfoldLabel : 'Show fewer'}
            icon={isFolded ? 'chevron-down' : 'chevron-up'}
            variant="text"
            size="small"
            onPress={onToggleFold}
          />
        </View>
      )}
      <View style={[styles.row, styles.moveAllRow]}>
        <StyledText variant="captionStrong" color="textSecondary" style={styles.label}>
          Move all to
        </StyledText>
        <RescheduleChips subject="all" onSelect={(target) => void rescheduleOverdueTasks(target)} />
      </View>
    </View>
  );
}
