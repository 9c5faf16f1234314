import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  label: { marginEnd: SPACING.xs },
}));
