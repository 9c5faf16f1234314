import { StyleSheet } from 'react-native';

import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingStart: SPACING.md,
  },
  typeChips: { flex: 1, columnGap: SPACING.xs },
  textFields: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  tagField: { padding: SPACING.md, paddingTop: SPACING.xs },
  detailsToggle: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  summary: { flex: 1 },
}));
