import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  doneTitle: { textDecorationLine: 'line-through' },
}));
