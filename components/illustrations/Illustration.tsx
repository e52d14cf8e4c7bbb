import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors, type ColorName } from '@/theme';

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
export function Illustration({ children, size = 168, discColor = 'brandTint' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Circle cx={80} cy={80} r={72} fill={colors[discColor]} />
        {children}
      </Svg>
    </View>
  );
}
