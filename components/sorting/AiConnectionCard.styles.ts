import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  section: { gap: SPACING.sm },
  header: { paddingHorizontal: SPACING.xs },
  card: { gap: SPACING.md },
  fieldAction: { alignSelf: 'flex-end' },
}));
