import { StyleSheet } from 'react-native';

import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    outlineOffset: -2,
  },
  title: { flex: 1 },
}));
