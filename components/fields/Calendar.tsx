import { type CalendarDayMetadata, useCalendar } from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, type IconName, Touchable, StyledText } from '@/components/ui';
import { getToggleStateProps } from '@/components/ui/toggleState';
import { MONDAY } from '@/constants/time';
import { useDateFormatter, useLocale, useToday } from '@/hooks/useClock';
import { serializeDueAt } from '@/utils/dueAt';

import { useStyles } from './Calendar.styles';

interface CalendarProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange(date: string): void;
}

function DayCell({
  day,
  value,
  onChange,
}: CalendarProps & { day: CalendarDayMetadata }): ReactNode {
  const styles = useStyles();
  const { formatFullDate } = useDateFormatter();
  const isToday = day.id === useToday();
  if (day.isDifferentMonth) return <View style={styles.cell} />;

  const isSelected = day.id === value;
  const unselectedColor = isToday ? 'brandText' : 'text';
  return (
    <Touchable
      aria-label={formatFullDate(day.date)}
      onPress={() => onChange(day.id)}
      style={styles.cell}
      {...getToggleStateProps(isSelected)}
    >
      <View
        collapsable={false}
        style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
      >
        <StyledText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onBrand' : unselectedColor}
        >
          {day.displayLabel}
        </StyledText>
      </View>
    </Touchable>
  );
}

export function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const styles = useStyles();
  const { firstWeekday } = useLocale();
  const { formatMonth, formatWeekdayInitial } = useDateFormatter();
  const [visibleDate, setVisibleDate] = useState(value);
  const { calendarRowMonth, weekDaysList, weeksList } = useCalendar({
    calendarMonthId: visibleDate,
    // The library has no Saturday, for which Sunday is the nearest.
    calendarFirstDayOfWeek: firstWeekday === MONDAY ? 'monday' : 'sunday',
    getCalendarMonthFormat: formatMonth,
    getCalendarWeekDayFormat: formatWeekdayInitial,
    getCalendarDayFormat: (date) => String(date.getDate()),
  });

  function renderStepButton(label: string, icon: IconName, monthCount: number): ReactNode {
    const targetDate = serializeDueAt(dayjs(visibleDate).add(monthCount, 'month'), 'date');
    return (
      <IconButton
        icon={icon}
        iconSize="md"
        label={label}
        onPress={() => setVisibleDate(targetDate)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        {renderStepButton('Previous year', 'play-back-outline', -12)}
        {renderStepButton('Previous month', 'chevron-back', -1)}
        <StyledText variant="title" align="center" aria-live="polite" style={styles.label}>
          {calendarRowMonth}
        </StyledText>
        {renderStepButton('Next month', 'chevron-forward', 1)}
        {renderStepButton('Next year', 'play-forward-outline', 12)}
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekDaysList.map((initial, index) => (
          <StyledText
            key={index}
            variant="captionStrong"
            color="textSecondary"
            align="center"
            style={styles.label}
          >
            {initial}
          </StyledText>
        ))}
      </View>
      {weeksList.map((week, index) => (
        <View key={index} style={styles.row}>
          {week.map((day) => (
            <DayCell key={day.id} day={day} value={value} onChange={onChange} />
          ))}
        </View>
      ))}
    </View>
  );
}
