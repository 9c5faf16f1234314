import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  iconActions: { flexDirection: 'row', marginStart: 'auto' },
}));
