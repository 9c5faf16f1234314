import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  pending: { paddingVertical: SPACING.xs },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  failureText: { flexGrow: 1, flexBasis: '60%', gap: SPACING.xs },
}));
