import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  prominentCard: { gap: SPACING.md, paddingVertical: SPACING.xxl },
  sourceLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  sourceText: { flexShrink: 1 },
  expandButton: { alignSelf: 'flex-start', marginStart: -SPACING.md, marginVertical: -SPACING.sm },
}));
