import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  badge: {
    minHeight: 22,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
}));
