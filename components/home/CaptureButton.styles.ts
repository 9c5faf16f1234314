import { defineStyles, SHADOW, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  button: { position: 'absolute', end: SPACING.xl, bottom: SPACING.xl, boxShadow: SHADOW.floating },
}));
