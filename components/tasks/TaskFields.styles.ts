import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  textCard: { flexDirection: 'row', gap: 0, paddingStart: 0, paddingVertical: SPACING.xs },
  textColumn: { flex: 1, paddingBottom: SPACING.sm },
  steps: { gap: SPACING.xs },
}));
