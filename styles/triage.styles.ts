import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  progress: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusLine: { minHeight: SIZE.touchTarget },
  fill: { flex: 1 },
  undoButton: { marginEnd: -SPACING.md },
}));
