import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  hidden: { position: 'absolute', width: 0, height: 0 },
}));
