import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  banner: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
}));
