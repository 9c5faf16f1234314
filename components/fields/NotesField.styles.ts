import { defineStyles, SIZE } from '@/design';

export const useStyles = defineStyles(() => ({
  compact: { minHeight: SIZE.touchTarget },
  tall: { minHeight: 3 * SIZE.touchTarget },
}));
