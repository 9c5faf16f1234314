import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  title: { flex: 1, marginStart: SPACING.md },
  searchButton: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
  },
}));
