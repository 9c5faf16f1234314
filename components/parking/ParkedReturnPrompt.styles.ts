import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  card: {
    gap: 0,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  body: { minHeight: SIZE.touchTarget, justifyContent: 'center', gap: SPACING.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
