import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  // With large text, the prompt scrolls instead of pushing the list off the screen.
  container: { flexGrow: 0, maxHeight: '42%' },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
}));
