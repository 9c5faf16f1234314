import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // While a sheet closes, the second tap of a double tap must reach neither it nor the screen.
  blockingTouches: { pointerEvents: 'box-only' },
}));
