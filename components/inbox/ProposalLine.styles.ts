import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  note: { marginTop: SPACING.sm, marginEnd: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingEnd: SPACING.xs,
  },
}));
