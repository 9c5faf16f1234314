import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  headingText: { flexGrow: 1 },
  body: { minHeight: SIZE.touchTarget, justifyContent: 'center', paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
}));
