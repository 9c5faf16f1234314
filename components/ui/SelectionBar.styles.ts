import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  toolbar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  actions: { flexDirection: 'row', marginStart: 'auto' },
}));
