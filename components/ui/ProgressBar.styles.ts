import { defineStyles, RADIUS } from '@/design';

export const useStyles = defineStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.brand },
}));
