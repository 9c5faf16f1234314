import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  touchArea: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  round: { width: SPACING.xxl, height: SPACING.xxl, borderRadius: RADIUS.full },
  square: { width: SPACING.xl, height: SPACING.xl, borderRadius: RADIUS.xs },
  checkedBox: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
