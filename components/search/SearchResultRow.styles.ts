import { defineStyles, FONT_FAMILY, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  match: { fontFamily: FONT_FAMILY.bold, backgroundColor: colors.highlight },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xxs },
}));
