import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const PLAY_BUTTON_SIZE = 42;
const PLAY_BUTTON_INSET = (SIZE.touchTarget - PLAY_BUTTON_SIZE) / 2;

export const useStyles = defineStyles((colors) => ({
  player: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs },
  // The circle of the play button, with the margins that make it as tall as `player`.
  skeleton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    marginTop: SPACING.xs + PLAY_BUTTON_INSET,
    marginBottom: PLAY_BUTTON_INSET,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  // Aligns the circle, and not its touch area, with the text above.
  playButton: { marginStart: -PLAY_BUTTON_INSET },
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
