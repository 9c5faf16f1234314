import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  banner: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
}));
