import { defineStyles, OPACITY } from '@/design';

export const useStyles = defineStyles((colors) => ({
  fade: { opacity: OPACITY.pressed },
  highlight: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: OPACITY.disabled },
}));
