import colorTokens from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ColorToken = keyof typeof colorTokens.light;
export type ThemeColors = Record<ColorToken, string>;

/** Maps each semantic token of `scheme` to its palette value. */
export function resolveColors(scheme: ColorScheme): ThemeColors {
  const palette: Record<string, string> = colorTokens.palette;
  const entries = Object.entries(colorTokens[scheme]).map(([token, name]) => [
    token,
    palette[name],
  ]);
  return Object.fromEntries(entries) as ThemeColors;
}

/** Background and foreground pairs for badges, banners and round icons. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  brand: { background: 'brandSoft', foreground: 'brandText' },
  success: { background: 'successSoft', foreground: 'successText' },
  danger: { background: 'dangerSoft', foreground: 'dangerText' },
  info: { background: 'infoSoft', foreground: 'infoText' },
} as const satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

export type Tone = keyof typeof TONES;
