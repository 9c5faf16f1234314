import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  content: { paddingHorizontal: SPACING.sm },
  choice: {
    minHeight: SIZE.touchTarget + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  selectedChoice: { backgroundColor: colors.brandSoft },
  textColumn: { flex: 1 },
}));
