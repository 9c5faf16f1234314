import { defineStyles, SIZE } from '@/design';

export const useStyles = defineStyles(() => ({
  container: { flex: 1 },
  input: { minHeight: SIZE.touchTarget },
}));
