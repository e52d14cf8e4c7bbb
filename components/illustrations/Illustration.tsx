import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors, useIsShortScreen, type ColorName } from '@/theme';

/** The shades that illustrations share. They read well on the light and the dark disc. */
export const illustrationColors = {
  deep: '#0670B0',
  medium: '#0EA5E9',
  light: '#7DCBF5',
  pale: '#BFE5FB',
  paper: '#FFFFFF',
  accent: '#FFC933',
  ink: '#12202E',
};

type Props = { children: ReactNode; size?: number; discColor?: ColorName };

/** A 160×160 canvas with the tinted disc that every illustration sits on. */
export function Illustration({ children, size, discColor = 'brandTint' }: Props) {
  const colors = useColors();
  // A short phone needs the room for the text and the button under the picture.
  const defaultSize = useIsShortScreen() ? 104 : 168;
  return (
    <View aria-hidden>
      <Svg width={size ?? defaultSize} height={size ?? defaultSize} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={72} fill={colors[discColor]} />
        {children}
      </Svg>
    </View>
  );
}
