import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xxxl },
}));
