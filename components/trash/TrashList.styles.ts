import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  note: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
