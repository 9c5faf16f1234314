import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  textCard: { gap: SPACING.xs, paddingTop: SPACING.xs },
}));
