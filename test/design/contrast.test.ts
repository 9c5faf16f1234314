import { describe, expect, test } from 'vitest';

import { resolveColors, TONES } from '@/design/colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['page', 'surface', 'surfaceMuted', 'sand', 'brandSoft'];
const TEXT_COLORS = ['text', 'textSecondary', 'brandText', 'dangerText', 'successText', 'infoText'];

const COLOR_PAIRS = [
  ...SURFACES.flatMap((background) =>
    TEXT_COLORS.map((foreground) => ({ foreground, background })),
  ),
  ...Object.values(TONES),
  ...Object.values(TONES).map(({ background }) => ({ foreground: 'textSecondary', background })),
  { foreground: 'onBrand', background: 'brand' },
  { foreground: 'text', background: 'highlight' },
  { foreground: 'textInverse', background: 'surfaceInverse' },
  { foreground: 'brandTextInverse', background: 'surfaceInverse' },
];

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('theme colours', () => {
  test.each(['light', 'dark'] as const)('meet WCAG AA for text in the %s theme', (scheme) => {
    const colors = resolveColors(scheme);
    const failingPairs = COLOR_PAIRS.filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  });
});
