import { defineStyles, RADIUS, SPACING } from '@/design';

export const LIVE_WAVEFORM_HEIGHT = 56;
const CONTROL_SIZE = 56;

export const useStyles = defineStyles((colors) => ({
  meter: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  recordingDot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.danger,
  },
  timer: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: SPACING.xs },
  control: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
  },
  circle: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  cancelCircle: { backgroundColor: colors.surfaceMuted },
  stopCircle: { backgroundColor: colors.brand },
}));
