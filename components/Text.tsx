import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getMaxFontScale, typeScale, useColors, type ColorName, type TextVariant } from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
