import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  textCard: { flexDirection: 'row', gap: 0, paddingStart: 0, paddingVertical: SPACING.xs },
  textColumn: { flex: 1 },
  steps: { gap: SPACING.xs },
}));
