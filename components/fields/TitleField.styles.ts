import { defineStyles, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  input: { minHeight: SIZE.touchTarget, paddingVertical: SPACING.sm + SPACING.xxs },
}));
