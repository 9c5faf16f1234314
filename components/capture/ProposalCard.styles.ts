import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  card: { gap: SPACING.md, paddingBottom: SPACING.sm },
  item: { flexDirection: 'row', gap: SPACING.md },
  itemText: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    marginTop: -SPACING.sm,
  },
}));
