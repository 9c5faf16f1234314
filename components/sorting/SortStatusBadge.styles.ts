import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  pending: { paddingVertical: SPACING.xs },
  reviewChip: { alignSelf: 'flex-start' },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  failureText: { flex: 1, gap: SPACING.xs },
}));
