import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
