import { StyleSheet } from 'react-native';

import { defineStyles, RADIUS, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  group: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  // Clips the rows' dividers along the card's border. That of a `ListRow` also has a margin below it.
  rows: { marginTop: -StyleSheet.hairlineWidth, marginBottom: -2 * StyleSheet.hairlineWidth },
}));
