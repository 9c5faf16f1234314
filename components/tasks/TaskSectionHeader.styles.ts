import { buildCellDividerStyle, defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    ...buildCellDividerStyle(colors),
    outlineOffset: -2,
  },
  count: { flex: 1 },
}));
