import { type ColorToken, defineStyles, type ThemeColors } from '@/design';

function mapColors<Style>(
  colors: ThemeColors,
  buildStyle: (color: string) => Style,
): Record<ColorToken, Style> {
  const entries = Object.entries(colors).map(([token, color]) => [token, buildStyle(color)]);
  return Object.fromEntries(entries);
}

/** One style per colour token. */
export const useTextColors = defineStyles((colors) => mapColors(colors, (color) => ({ color })));

/** One style per colour token. */
export const useBackgroundColors = defineStyles((colors) =>
  mapColors(colors, (backgroundColor) => ({ backgroundColor })),
);
