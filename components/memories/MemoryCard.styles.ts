import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  cell: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  preview: { gap: SPACING.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  tags: { flexShrink: 1 },
}));
