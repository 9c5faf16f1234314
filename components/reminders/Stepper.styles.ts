import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    width: SIZE.touchTarget + SPACING.xxl,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
    textAlign: 'center',
  },
}));
