import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderWidth: 1, borderRadius: RADIUS.lg },
  surface: { borderColor: colors.border, backgroundColor: colors.surface },
  sand: { borderColor: colors.sandBorder, backgroundColor: colors.sand },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSoft },
  checkMark: {
    position: 'absolute',
    top: -SPACING.xs,
    end: -SPACING.xs,
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.brand,
  },
}));
