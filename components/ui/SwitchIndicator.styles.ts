import { defineStyles, RADIUS, SPACING } from '@/design';

const TRACK_WIDTH = 44;
const TRACK_HEIGHT = 28;
const THUMB_SIZE = 20;
export const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

export const useStyles = defineStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    marginStart: -SPACING.xs,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  activeTrack: { borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  activeThumb: { backgroundColor: colors.surface },
}));
