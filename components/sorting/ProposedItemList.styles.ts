import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  mergeButton: { alignSelf: 'center' },
}));
