import { buildCellDividerStyle, defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    ...buildCellDividerStyle(colors),
    backgroundColor: colors.surface,
  },
  moveAllRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  label: { flexGrow: 1, paddingTop: SPACING.md },
}));
