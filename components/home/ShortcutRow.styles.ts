import { StyleSheet } from 'react-native';

import { defineStyles, ICON_SIZE, SIZE, SPACING } from '@/design';

/** Aligns the icon and the title with those of a `ListRow`. */
const ICON_MARGIN = (SIZE.roundIcon - ICON_SIZE.md) / 2;

export const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg + ICON_MARGIN,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    outlineOffset: -2,
  },
  title: { flex: 1, marginStart: ICON_MARGIN },
}));
