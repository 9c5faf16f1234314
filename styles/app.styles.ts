import { defineStyles } from '@/design';

export const useStyles = defineStyles((colors) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  fill: { flex: 1 },
}));
