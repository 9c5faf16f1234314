import { defineStyles, SIZE, SPACING } from '@/design';

import { CALENDAR_HEIGHT } from './Calendar.styles';

export const useStyles = defineStyles(() => ({
  // Reserves the height of the grid and its header, so the sheet does not jump when it loads.
  calendar: {
    minHeight: CALENDAR_HEIGHT + SIZE.touchTarget + SPACING.lg,
    marginHorizontal: -SPACING.md,
  },
}));
