import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xxs },
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.xs },
  text: { flexShrink: 1 },
}));
