import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const PLAY_BUTTON_SIZE = 42;

export const useStyles = defineStyles(() => ({
  player: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  // Aligns the circle, and not its touch area, with the text above.
  playButton: { marginStart: (PLAY_BUTTON_SIZE - SIZE.touchTarget) / 2 },
  seekBar: { flex: 1, marginHorizontal: SPACING.sm },
  time: { fontVariant: ['tabular-nums'] },
  speedButton: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
}));
