import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  heading: { gap: SPACING.sm },
  stepRow: { flexDirection: 'row', alignItems: 'center', marginStart: -SPACING.md - SPACING.xxs },
  stepText: { flex: 1 },
  openButton: { alignSelf: 'flex-start' },
}));
