import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  quickDates: { columnGap: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
}));
