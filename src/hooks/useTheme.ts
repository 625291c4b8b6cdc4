import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR_PALETTES, type ColorPalette, type ColorScheme } from '@/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): ColorPalette {
  return COLOR_PALETTES[useContext(ColorSchemeContext)];
}

/** Returns a hook that yields the style sheet of `buildStyles` for the current colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorPalette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets: Record<ColorScheme, Styles> = {
    dark: StyleSheet.create(buildStyles(COLOR_PALETTES.dark)),
    light: StyleSheet.create(buildStyles(COLOR_PALETTES.light)),
  };

  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
