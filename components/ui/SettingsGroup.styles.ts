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
  // Every row draws its own divider; this offset clips those along the card's border.
  rows: { marginVertical: -StyleSheet.hairlineWidth },
}));
