import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
}));
