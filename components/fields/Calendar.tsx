import { type CalendarDayMetadata, useCalendar } from '@marceloterreiro/flash-calendar';
import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton, type IconName, Touchable, StyledText } from '@/components/ui';
import { getToggleStateProps } from '@/components/ui/toggleState';
import { DAYS_PER_WEEK } from '@/constants/time';
import { SIZE } from '@/design';
import { useDateFormatter, useLocale, useToday } from '@/hooks/useClock';
import { groupIntoWeeks } from '@/utils/calendarWeeks';
import { serializeDueAt } from '@/utils/dueAt';

import { useStyles } from './Calendar.styles';
import { DayStepper } from './DayStepper';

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
  const [width, setWidth] = useState(Infinity);
  const hasNarrowDays = width < DAYS_PER_WEEK * SIZE.touchTarget;
  const { calendarRowMonth, weeksList } = useCalendar({
    calendarMonthId: visibleDate,
    getCalendarMonthFormat: formatMonth,
    getCalendarWeekDayFormat: formatWeekdayInitial,
    getCalendarDayFormat: (date) => String(date.getDate()),
  });
  // The library's own weeks start only on Sunday or Monday.
  const days = weeksList.flat().filter((day) => !day.isDifferentMonth);
  const weeks = groupIntoWeeks(days, firstWeekday);
  const weekdayInitials = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    formatWeekdayInitial(dayjs(visibleDate).day(firstWeekday + index)),
  );

  /** When another month is shown, the first step selects its first or last day. */
  function stepDay(dayCount: 1 | -1): void {
    const month = dayjs(visibleDate);
    const monthBoundary = dayCount > 0 ? month.startOf('month') : month.endOf('month');
    const day = month.isSame(value, 'month') ? dayjs(value).add(dayCount, 'day') : monthBoundary;
    const date = serializeDueAt(day, 'date');
    setVisibleDate(date);
    onChange(date);
  }

  function renderStepButton(label: string, icon: IconName, monthCount: number): ReactNode {
    const targetDate = serializeDueAt(dayjs(visibleDate).add(monthCount, 'month'), 'date');
    return (
      <IconButton
        icon={icon}
        iconSize="md"
        variant="text"
        label={label}
        onPress={() => setVisibleDate(targetDate)}
      />
    );
  }

  return (
    <View>
      {hasNarrowDays && <DayStepper date={value} onStep={stepDay} />}
      <View style={styles.calendar} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={[styles.row, styles.header]}>
          {renderStepButton('Previous year', 'play-back-outline', -12)}
          {renderStepButton('Previous month', 'chevron-back', -1)}
          <StyledText variant="title" align="center" aria-live="polite" style={styles.label}>
            {calendarRowMonth}
          </StyledText>
          {renderStepButton('Next month', 'chevron-forward', 1)}
          {renderStepButton('Next year', 'play-forward-outline', 12)}
        </View>
        <View aria-hidden style={[styles.row, styles.weekdays]}>
          {weekdayInitials.map((initial, index) => (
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
        {weeks.map((week, index) => (
          <View key={index} style={styles.row}>
            {week.map((day, columnIndex) =>
              day ? (
                <DayCell key={day.id} day={day} value={value} onChange={onChange} />
              ) : (
                <View key={columnIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
