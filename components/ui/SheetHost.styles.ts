import { defineStyles } from '@/design';

export const useStyles = defineStyles(() => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
}));
