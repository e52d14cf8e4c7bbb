import { NavigationBar } from 'expo-navigation-bar';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { ThemePreference } from '@/lib/settings/settingsStore';
import { palettes, type ColorScheme } from '@/theme';

export function applyNativeTheme(theme: ThemePreference, colorScheme: ColorScheme): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  void SystemUI.setBackgroundColorAsync(palettes[colorScheme].background);
  if (Platform.OS === 'android') NavigationBar.setStyle(colorScheme === 'dark' ? 'light' : 'dark');
}
