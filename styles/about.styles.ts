import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  identity: { alignItems: 'center', gap: SPACING.xxs, paddingBottom: SPACING.sm },
  logo: {
    width: 80,
    height: 80,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.brand,
  },
}));
