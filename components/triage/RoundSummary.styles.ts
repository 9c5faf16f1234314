import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  buttons: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
