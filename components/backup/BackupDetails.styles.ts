import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  textColumn: { flex: 1, gap: SPACING.xxs },
}));
