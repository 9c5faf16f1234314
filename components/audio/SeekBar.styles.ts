import { defineStyles, RADIUS, SIZE } from '@/design';

export const WAVEFORM_HEIGHT = 32;

export const useStyles = defineStyles(() => ({
  touchArea: { height: SIZE.touchTarget, justifyContent: 'center', borderRadius: RADIUS.sm },
}));
