import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));
