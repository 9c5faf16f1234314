import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
}));
