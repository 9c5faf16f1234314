import { defineStyles, RADIUS, SHADOW, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  container: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  choiceLabel: {
    position: 'absolute',
    top: SPACING.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceInverse,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
}));
