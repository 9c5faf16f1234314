import Ionicons from '@expo/vector-icons/Ionicons';

import { defineStyles, ICON_SIZE } from '@/design';

export const useStyles = defineStyles(() => ({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  xs: { fontSize: ICON_SIZE.xs },
  sm: { fontSize: ICON_SIZE.sm },
  md: { fontSize: ICON_SIZE.md },
  lg: { fontSize: ICON_SIZE.lg },
  xl: { fontSize: ICON_SIZE.xl },
}));
