import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

/** The content width of the narrowest supported screen, so that a long label wraps within view. */
const MAX_CHIP_WIDTH = 320 - 2 * SPACING.lg;

export const useStyles = defineStyles((colors) => ({
  touchArea: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: MAX_CHIP_WIDTH,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.lg,
  },
  pill: {
    minHeight: SIZE.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  togglePill: { borderColor: colors.brandBorder },
  selectedPill: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1, minWidth: 0 },
  wrappingRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  scrollingRow: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
