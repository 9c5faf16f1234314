import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  stepper: {
    flexGrow: 1,
    flexBasis: 4.5 * SIZE.touchTarget,
    maxWidth: 6 * SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  digitContainer: { flex: 1 },
  digits: {
    minHeight: SIZE.touchTarget,
    textAlign: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  presets: { justifyContent: 'center' },
}));
