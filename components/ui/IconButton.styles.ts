import { defineStyles, RADIUS, SIZE } from '@/design';

export const useStyles = defineStyles(() => ({
  touchArea: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
}));
