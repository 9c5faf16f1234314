import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow, Touchable, StyledText } from '@/components/ui';
import { DAYS_PER_WEEK } from '@/constants/time';
import { useLocale } from '@/hooks/useClock';
import { describeRuleDays, formatWeekday } from '@/services/repeats/describeRepeat';
import {
  getSelectedWeekdays,
  getSingleMonthDay,
  listMonthPatterns,
  toggleWeekday,
} from '@/services/repeats/repeatDraft';
import type { RepeatRule } from '@/services/repeats/repeatRule';
import type { DueAt } from '@/types/items';

import { useStyles } from './RepeatDayPickers.styles';
import { Stepper } from './Stepper';

const MAX_MONTH_DAY = 31;

interface DayPickerProps {
  rule: RepeatRule;
  start: DueAt;
  onChange(rule: RepeatRule): void;
}

export function WeekdayPicker({ rule, start, onChange }: DayPickerProps): ReactNode {
  const styles = useStyles();
  const { firstWeekday } = useLocale();
  const selectedWeekdays = getSelectedWeekdays(rule, start);
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );

  return (
    <View>
      <StyledText>On</StyledText>
      <View role="group" aria-label="Days of the week" style={styles.weekdays}>
        {weekdays.map((weekday) => {
          const isSelected = selectedWeekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(toggleWeekday(rule, start, weekday))}
              style={styles.touchArea}
            >
              <View style={[styles.weekday, isSelected && styles.selectedWeekday]}>
                <StyledText variant="captionStrong" color={isSelected ? 'onBrand' : 'text'}>
                  {formatWeekday(weekday, 'ddd')}
                </StyledText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function MonthDayPicker({ rule, start, onChange }: DayPickerProps): ReactNode {
  const monthDay = getSingleMonthDay(rule, start);
  const getPatternLabel = (patternRule: RepeatRule): string =>
    getSingleMonthDay(patternRule, start) === null
      ? describeRuleDays(patternRule).replace(/^the/, 'The')
      : 'A fixed date';

  return (
    <View>
      <StyledText>On</StyledText>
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
          label="Day"
          value={monthDay}
          max={MAX_MONTH_DAY}
          onChange={(day) => onChange({ ...rule, monthDays: [day] })}
        />
      )}
    </View>
  );
}
