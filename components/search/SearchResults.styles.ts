import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  summary: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  summaryText: { flexShrink: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
