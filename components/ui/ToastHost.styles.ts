import { defineStyles, RADIUS, SHADOW, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
  toast: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceInverse,
    boxShadow: SHADOW.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: 120, paddingVertical: SPACING.md },
  buttons: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
