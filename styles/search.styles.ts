import { StyleSheet } from 'react-native';

import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  fill: { flex: 1 },
  screenReaderOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  pill: { flex: 1, marginEnd: SPACING.md },
  filters: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
}));
