import { useSyncExternalStore } from 'react';
import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { createEmitter } from '@/utils/emitter';

import { type ColorScheme, resolveColors, type ThemeColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: resolveColors('light') },
  dark: { scheme: 'dark', colors: resolveColors('dark') },
};

function getSystemTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

// Updated only on a change event, so a render just before the event cannot mix the two themes.
let currentTheme = getSystemTheme();

// One system listener for all components: one each would slow down the mounting of every row.
const appearanceChanges = createEmitter();
Appearance.addChangeListener(() => {
  currentTheme = getSystemTheme();
  appearanceChanges.emitEvent();
});

function getCurrentTheme(): Theme {
  return currentTheme;
}

/** An external store, so that every mounted component switches theme in the same render. */
export function useTheme(): Theme {
  return useSyncExternalStore(appearanceChanges.addListener, getCurrentTheme);
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function defineStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles({ scheme, colors }: Theme): Styles {
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colors)));
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
