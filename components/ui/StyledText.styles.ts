import { defineStyles, TEXT_STYLES } from '@/design';

export const useStyles = defineStyles(() => ({
  ...TEXT_STYLES,
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

/** One style per colour token. */
export const useColorStyles = defineStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
