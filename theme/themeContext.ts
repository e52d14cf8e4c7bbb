import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type ColorScheme, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function useColors(): Palette {
  return palettes[useActiveColorScheme()];
}

/** Builds a style sheet once per palette and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return () => stylesByScheme[use(ColorSchemeContext)];
}
