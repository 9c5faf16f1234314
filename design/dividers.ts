import { StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeColors } from './colors';

/** The hairline under a cell of a FlashList. */
export function buildCellDividerStyle(colors: ThemeColors): ViewStyle {
  return {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    // FlashList keeps an estimated height within one pixel, so the next cell could cover the border.
    marginBottom: StyleSheet.hairlineWidth,
  };
}
