import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  // Seven touch areas fit a 360 px screen only if they overlap the sheet's padding.
  weekdays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginTop: SPACING.sm,
  },
  touchArea: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, padding: SPACING.xxs },
  weekday: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedWeekday: { backgroundColor: colors.brand },
}));
