import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  stepNumber: { fontVariant: ['tabular-nums'] },
  stepText: { flex: 1 },
}));
