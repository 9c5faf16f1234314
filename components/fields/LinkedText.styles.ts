import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  link: { textDecorationLine: 'underline' },
}));
