import { defineStyles, SPACING } from '@/design';

export const useStyles = defineStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xxs },
  // Beside two icons, a long label wraps inside its button. More controls leave it too little room.
  wrappingLine: { flexWrap: 'wrap', rowGap: SPACING.xs },
  proposedButton: { flexShrink: 1 },
  typeButton: { marginEnd: SPACING.sm },
  icons: { flexDirection: 'row', marginStart: 'auto' },
}));
