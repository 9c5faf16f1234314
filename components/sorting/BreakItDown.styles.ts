import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  button: { alignSelf: 'flex-start' },
}));
