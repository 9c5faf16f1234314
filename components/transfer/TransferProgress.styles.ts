import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  card: { gap: SPACING.md },
}));
