import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  originNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  originText: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  discardButton: { flexGrow: 1 },
  confirmButton: { flexGrow: 3 },
}));
