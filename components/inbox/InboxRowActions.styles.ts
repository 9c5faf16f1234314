import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  // When large text leaves no room beside the labelled buttons, the icons take their own line.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  typeButton: { marginEnd: SPACING.sm },
  icons: { flexDirection: 'row', marginStart: 'auto' },
}));
