import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
