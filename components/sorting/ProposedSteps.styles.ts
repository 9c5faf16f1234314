import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  panel: {
    marginTop: SPACING.xs,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.brandSoft,
  },
  step: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  stepText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
}));
