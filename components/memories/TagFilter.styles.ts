import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  row: { paddingTop: SPACING.xs },
}));
