import { StyleSheet } from 'react-native';

import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: SIZE.touchTarget + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    outlineOffset: -3,
  },
  // The value moves to its own line when it does not fit beside the title.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  titleColumn: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  describedTitleColumn: { flexBasis: '65%' },
  value: { flexShrink: 1 },
}));
