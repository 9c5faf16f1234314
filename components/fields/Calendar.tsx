import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import DateTimePicker, { type CalendarDay } from 'react-native-ui-datepicker';

import { Icon, Typography } from '@/components/ui';
import { useLocale, useToday } from '@/hooks/useClock';
import { serializeDueAt } from '@/utils/dueAt';

import { CALENDAR_HEIGHT, usePickerStyles, useStyles, WEEKDAYS_HEIGHT } from './Calendar.styles';

function DayCell({ date, text, isSelected }: CalendarDay): ReactNode {
  const styles = useStyles();
  const isToday = dayjs(date).isSame(useToday(), 'day');
  const unselectedColor = isToday ? 'brandText' : 'text';
  return (
    <View
      collapsable={false}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
    >
      <Typography
        variant={isSelected || isToday ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onBrand' : unselectedColor}
      >
        {text}
      </Typography>
    </View>
  );
}

const PICKER_COMPONENTS = {
  Day: (day: CalendarDay) => <DayCell {...day} />,
  IconPrev: <Icon name="chevron-back" />,
  IconNext: <Icon name="chevron-forward" />,
};

interface CalendarProps {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange(date: string): void;
}

export function Calendar({ value, onChange }: CalendarProps): ReactNode {
  const pickerStyles = usePickerStyles();
  const { firstWeekday } = useLocale();
  return (
    <DateTimePicker
      mode="single"
      // Noon, because the picker reparses an Intl string in which midnight can read "24:00".
      date={dayjs(value).hour(12).valueOf()}
      onChange={({ date }) => onChange(serializeDueAt(dayjs(date), 'date'))}
      firstDayOfWeek={firstWeekday}
      monthCaptionFormat="short"
      monthsFormat="short"
      containerHeight={CALENDAR_HEIGHT}
      weekdaysHeight={WEEKDAYS_HEIGHT}
      components={PICKER_COMPONENTS}
      styles={pickerStyles}
    />
  );
}
