import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  fill: { flex: 1 },
}));
