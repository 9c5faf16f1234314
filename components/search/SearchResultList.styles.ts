import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  // FlashList keeps an estimated height within one pixel, so the next row could cover the divider.
  cell: { paddingBottom: StyleSheet.hairlineWidth },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
}));
