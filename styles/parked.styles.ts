import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  introduction: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  rowActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));
