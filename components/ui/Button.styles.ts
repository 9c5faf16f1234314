import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  touchArea: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.xl,
  },
  regular: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.xl, gap: SPACING.sm },
  small: { minHeight: SIZE.smallButton, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  label: { flexShrink: 1 },
}));
