import type { ReactNode } from 'react';

import { Card, Chip, ChipRow, StyledText } from '@/components/ui';
import { describeAmbiguousDate } from '@/services/transfer/importText';
import type { ReadOptions } from '@/types/transfer';

import { useStyles } from './DateOrderQuestion.styles';

const CHOICES = [
  { dateOrder: 'dayFirst', label: 'Day first' },
  { dateOrder: 'monthFirst', label: 'Month first' },
] as const;

interface DateOrderQuestionProps {
  dateText: string;
  selectedOrder: ReadOptions['dateOrder'];
  onSelect(dateOrder: ReadOptions['dateOrder']): void;
}

export function DateOrderQuestion({
  dateText,
  selectedOrder,
  onSelect,
}: DateOrderQuestionProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <StyledText>{describeAmbiguousDate(dateText)}</StyledText>
      <ChipRow label="Date order">
        {CHOICES.map(({ dateOrder, label }) => (
          <Chip
            key={dateOrder}
            label={label}
            isSelected={dateOrder === selectedOrder}
            onPress={() => onSelect(dateOrder)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}
