import { defineStyles, RADIUS } from '@/design';

export const useStyles = defineStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
