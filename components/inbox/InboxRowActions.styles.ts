import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const useStyles = defineStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xxs },
  // Beside two icons, a long label wraps inside its button. More controls leave it too little room.
  wrappingLine: { flexWrap: 'wrap', rowGap: SPACING.xs },
  // As tall as `line`, including the margins.
  skeleton: {
    width: '40%',
    height: SIZE.smallButton,
    marginVertical: (SIZE.touchTarget - SIZE.smallButton) / 2 + SPACING.xxs,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surfaceMuted,
  },
  proposedButton: { flexShrink: 1 },
  typeButton: { marginEnd: SPACING.sm },
  icons: { flexDirection: 'row', marginStart: 'auto' },
}));
