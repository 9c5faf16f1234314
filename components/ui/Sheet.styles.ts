import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  title: { flex: 1 },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
}));
