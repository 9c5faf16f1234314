import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  doneTitle: { textDecorationLine: 'line-through' },
  // The footer is indented for a round icon, which is wider than the checkbox.
  rescheduleChips: { marginStart: -SPACING.md },
}));
