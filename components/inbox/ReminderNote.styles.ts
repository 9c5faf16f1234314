import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
}));
