import { StyleSheet } from 'react-native';

import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  pendingRow: { paddingEnd: SPACING.lg },
  addIcon: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inputContainer: { flex: 1 },
  input: { minHeight: SIZE.touchTarget, paddingVertical: SPACING.md + 1 },
  doneInput: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
