import { defineStyles, RADIUS, SIZE, SPACING, TEXT_STYLES } from '@/design';

const MAX_WEEK_COUNT = 6;
export const WEEKDAYS_HEIGHT = 36;
export const CALENDAR_HEIGHT = WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * SIZE.touchTarget;

export const useStyles = defineStyles((colors) => ({
  day: {
    minWidth: SIZE.roundIcon,
    minHeight: SIZE.roundIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { backgroundColor: colors.brandSoft },
  selectedDay: { backgroundColor: colors.brand },
}));

const HEADER_CONTROL = {
  minWidth: SIZE.touchTarget,
  minHeight: SIZE.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

/** The keys are defined by react-native-ui-datepicker. */
export const usePickerStyles = defineStyles((colors) => {
  const selectorLabel = { ...TEXT_STYLES.title, color: colors.text };
  const option = { borderRadius: RADIUS.md, margin: SPACING.xxs };
  const optionLabel = { ...TEXT_STYLES.body, color: colors.text };
  return {
    button_prev: HEADER_CONTROL,
    button_next: HEADER_CONTROL,
    month_selector: HEADER_CONTROL,
    year_selector: HEADER_CONTROL,
    month_selector_label: selectorLabel,
    year_selector_label: selectorLabel,
    weekday_label: { ...TEXT_STYLES.captionStrong, color: colors.textSecondary },
    month: option,
    year: option,
    month_label: optionLabel,
    year_label: optionLabel,
    selected_month: { backgroundColor: colors.brand },
    selected_year: { backgroundColor: colors.brand },
    selected_month_label: { color: colors.onBrand },
    selected_year_label: { color: colors.onBrand },
  };
});
