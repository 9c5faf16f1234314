import { defineStyles, RADIUS, SIZE, SPACING } from '@/design';

export const PLAY_BUTTON_SIZE = 42;

export const useStyles = defineStyles(() => ({
  player: { flexDirection: 'row', alignItems: 'center' },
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
