import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { i18n } from '@/lib/i18n/i18n';
import {
  breakFiLigatures,
  fontFamilies,
  getMaxFontScale,
  typeScale,
  useColors,
  type ColorName,
  type TextVariant,
} from '@/theme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For a code or an amount: shrinks to fit one line instead of wrapping. */
  isUnbreakable?: boolean;
};

const unbreakableProps = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isUnbreakable,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const isTurkishTitle =
    typeScale[variant].fontFamily === fontFamilies.title && i18n.language === 'tr';
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
      {...(isUnbreakable && unbreakableProps)}
      {...props}
    >
      {isTurkishTitle && typeof children === 'string' ? breakFiLigatures(children) : children}
    </NativeText>
  );
}
