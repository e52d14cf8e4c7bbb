import { DefaultTheme, type Theme } from '@react-navigation/native';

import { useActiveColorScheme, useColors } from '@/theme';

/** Colours the navigator's own views, which show during transitions. */
export function useNavigationTheme(): Theme {
  const colors = useColors();
  return {
    dark: useActiveColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
