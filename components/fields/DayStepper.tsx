import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, StyledText } from '@/components/ui';
import { useDateFormatter } from '@/hooks/useClock';

import { useStyles } from './DayStepper.styles';

interface DayStepperProps {
  /** `YYYY-MM-DD`. */
  date: string;
  onStep(dayCount: 1 | -1): void;
}

export function DayStepper({ date, onStep }: DayStepperProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useDateFormatter();
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" iconSize="md" label="Previous day" onPress={() => onStep(-1)} />
      <StyledText variant="bodyStrong" align="center" aria-live="polite" style={styles.label}>
        {formatDate(date)}
      </StyledText>
      <IconButton icon="add" iconSize="md" label="Next day" onPress={() => onStep(1)} />
    </View>
  );
}
