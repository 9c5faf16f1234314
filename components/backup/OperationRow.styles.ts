import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    paddingBottom: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  label: { flex: 1, paddingVertical: SPACING.md },
  bar: { paddingHorizontal: SPACING.lg },
}));
