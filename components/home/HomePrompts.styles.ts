import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  // With large text, the prompt scrolls instead of pushing the list off the screen.
  container: { flexGrow: 0, maxHeight: '42%' },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  divider: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
}));
