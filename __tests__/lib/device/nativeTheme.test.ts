import { NavigationBar } from 'expo-navigation-bar';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import { applyNativeTheme } from '@/lib/device/nativeTheme';
import { palettes } from '@/theme';

jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('maps the theme %s to the native colour scheme %s', (theme, expectedScheme) => {
  applyNativeTheme(theme, 'dark');

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

it('colours the root view', () => {
  applyNativeTheme('system', 'dark');

  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith(palettes.dark.background);
});

it('lightens the navigation bar’s buttons in the dark, on Android only', () => {
  applyNativeTheme('dark', 'dark');

  const expectedCalls = Platform.OS === 'android' ? [['light']] : [];
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(expectedCalls);
});
