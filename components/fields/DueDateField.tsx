import { type ReactNode, useState } from 'react';

import { Chip, ChipRow, SettingsRow } from '@/components/ui';
import { useDateFormatter, useNow } from '@/hooks/useClock';
import type { DueAt } from '@/types/items';
import { parseDueAt } from '@/utils/dueAt';
import {
  applyQuickDate,
  QUICK_DATE_LABELS,
  QUICK_DATES,
  resolveQuickDate,
} from '@/utils/quickDates';

import { useStyles } from './DueDateField.styles';
import { DueDateSheet } from './DueDateSheet';

interface DueDateFieldProps {
  value: DueAt | null;
  onChange(dueAt: DueAt | null): void;
}

/** A row for a `SettingsGroup` that opens the picker, followed by the quick dates. */
export function DueDateField({ value, onChange }: DueDateFieldProps): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const { formatDueAtWithWeekday } = useDateFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dueTime = value ? parseDueAt(value) : null;
  // Two quick dates can be the same day, such as Tomorrow and Weekend on a Friday.
  const selectedQuickDate = QUICK_DATES.find((quickDate) =>
    dueTime?.isSame(resolveQuickDate(quickDate, now), 'day'),
  );

  return (
    <>
      <SettingsRow
        icon="calendar-outline"
        title="Due"
        value={value ? formatDueAtWithWeekday(value) : 'No date'}
        onPress={() => setIsSheetOpen(true)}
      />
      <ChipRow label="Quick dates" style={styles.quickDates}>
        {QUICK_DATES.map((quickDate) => (
          <Chip
            key={quickDate}
            label={QUICK_DATE_LABELS[quickDate]}
            isSelected={quickDate === selectedQuickDate}
            onPress={() => onChange(applyQuickDate(value, quickDate, now))}
          />
        ))}
        {value !== null && <Chip label="No date" icon="close" onPress={() => onChange(null)} />}
      </ChipRow>
      {isSheetOpen && (
        <DueDateSheet
          initialValue={value}
          onSave={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
