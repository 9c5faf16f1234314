import { defineStyles, RADIUS, SIZE } from '@/design';

export const useStyles = defineStyles(() => ({
  circle: {
    width: SIZE.roundIcon,
    height: SIZE.roundIcon,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
