import { StyleSheet } from 'react-native';

import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

/** The indicator's width before it is scaled to a tab. */
export const INDICATOR_WIDTH = 88;
export const INDICATOR_MARGIN = SPACING.md;

export const useStyles = defineStyles((colors) => ({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  tabList: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingVertical: SPACING.xs,
    outlineOffset: -2,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: INDICATOR_WIDTH,
    height: 3,
    borderTopLeftRadius: RADIUS.xs,
    borderTopRightRadius: RADIUS.xs,
    backgroundColor: colors.brand,
  },
}));
