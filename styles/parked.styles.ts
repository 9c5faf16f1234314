import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  introduction: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  rowActions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));
