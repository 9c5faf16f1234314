import { StyleSheet } from 'react-native';

import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: SIZE.touchTarget + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    outlineOffset: -3,
  },
  textColumn: { flex: 1, gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
}));
