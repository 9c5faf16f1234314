import { createContext, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type ColorScheme, resolveColors, type ThemeColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: resolveColors('light') },
  dark: { scheme: 'dark', colors: resolveColors('dark') },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the styles of the current theme. They are built on import, and not on a tap. */
export function defineStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Record<ColorScheme, Styles> = {
    light: StyleSheet.create(buildStyles(THEMES.light.colors)),
    dark: StyleSheet.create(buildStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
