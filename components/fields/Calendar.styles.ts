import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

const MAX_WEEK_COUNT = 6;
const WEEKDAYS_HEIGHT = 36;

export const useStyles = defineStyles((colors) => ({
  // As tall as the longest month, so the header's buttons stay under the finger between months.
  calendar: {
    minHeight: SIZE.touchTarget + WEEKDAYS_HEIGHT + MAX_WEEK_COUNT * SIZE.touchTarget,
    // Cancels the sheet's padding.
    marginHorizontal: -SPACING.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: {
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.brandSoft,
  },
  weekdays: { minHeight: WEEKDAYS_HEIGHT },
  label: { flex: 1 },
  cell: { flex: 1, minHeight: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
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
