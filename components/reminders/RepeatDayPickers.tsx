import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { useLocale } from '@/hooks/useClock';
import { DAYS_PER_WEEK } from '@/services/repeats/calendar';
import { describeRuleDays, formatWeekday } from '@/services/repeats/describeRepeat';
import {
  getSelectedWeekdays,
  getSingleMonthDay,
  listMonthPatterns,
  toggleWeekday,
} from '@/services/repeats/repeatDraft';
import type { RepeatRule } from '@/services/repeats/repeatRule';
import type { DueAt } from '@/types/items';

import { Stepper } from './Stepper';

const MAX_MONTH_DAY = 31;

interface DayPickerProps {
  rule: RepeatRule;
  start: DueAt;
  onChange(rule: RepeatRule): void;
}

export function WeekdayPicker({ rule, start, onChange }: DayPickerProps): ReactNode {
  const { firstWeekday } = useLocale();
  const selectedWeekdays = getSelectedWeekdays(rule, start);
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <ChipRow label="Days of the week">
      {weekdays.map((weekday) => (
        <Chip
          key={weekday}
          label={formatWeekday(weekday, 'ddd')}
          aria-label={formatWeekday(weekday, 'dddd')}
          isSelected={selectedWeekdays.includes(weekday)}
          onPress={() => onChange(toggleWeekday(rule, start, weekday))}
        />
      ))}
    </ChipRow>
  );
}

export function MonthDayPicker({ rule, start, onChange }: DayPickerProps): ReactNode {
  const monthDay = getSingleMonthDay(rule, start);
  const getPatternLabel = (patternRule: RepeatRule): string =>
    getSingleMonthDay(patternRule, start) === null
      ? describeRuleDays(patternRule).replace(/^the/, 'The')
      : 'A fixed date';

  return (
    <>
      <ChipRow label="Day in the month">
        {listMonthPatterns(start).map((pattern) => {
          const label = getPatternLabel({ ...rule, ...pattern });
          return (
            <Chip
              key={label}
              label={label}
              isSelected={label === getPatternLabel(rule)}
              onPress={() => onChange({ ...rule, ...pattern })}
            />
          );
        })}
      </ChipRow>
      {monthDay !== null && (
        <Stepper
          label="On day"
          value={monthDay}
          max={MAX_MONTH_DAY}
          onChange={(day) => onChange({ ...rule, monthDays: [day] })}
        />
      )}
    </>
  );
}
