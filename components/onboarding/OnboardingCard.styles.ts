import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  page: { height: '100%' },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  illustrationCard: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 380,
    marginBottom: SPACING.md,
    borderWidth: 1,
    borderColor: colors.sandBorder,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.sand,
  },
  offer: { marginTop: SPACING.sm },
  illustration: { position: 'absolute', inset: SPACING.md },
}));
