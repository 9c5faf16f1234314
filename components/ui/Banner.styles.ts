import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  banner: { borderRadius: RADIUS.lg },
  content: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md },
  textColumn: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
}));
