import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  toolbar: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { marginStart: SPACING.xs },
  actions: { flexDirection: 'row', marginStart: 'auto' },
}));
