import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  fill: { flex: 1 },
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: SPACING.xl,
  },
  footer: { gap: SPACING.xl, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm },
  dot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderStrong,
  },
  currentDot: { width: SPACING.xxl, backgroundColor: colors.brand },
}));
