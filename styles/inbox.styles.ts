import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  header: {
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
