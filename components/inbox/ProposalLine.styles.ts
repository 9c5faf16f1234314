import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  note: { marginTop: SPACING.sm, marginEnd: SPACING.md },
  // The chip's text wraps first; the button moves to its own line only with very large text.
  chip: { flexBasis: '55%', flexGrow: 1, alignItems: 'flex-start' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingEnd: SPACING.sm,
  },
}));
