import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  // Level with the title of a sheet that has a header.
  title: { paddingTop: SPACING.sm },
}));
