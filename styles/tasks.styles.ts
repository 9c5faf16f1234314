import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  header: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
}));
