import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'PlusJakartaSans_700Bold',
  regular: 'Montserrat_500Medium',
  strong: 'Montserrat_600SemiBold',
} as const;

export const typeScale = {
  display: { fontFamily: fontFamilies.title, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 36 },
  subtitle: { fontFamily: fontFamilies.title, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 17 },
  tabLabel: { fontFamily: fontFamilies.strong, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** Body text follows the system text size up to 200%. */
const MAX_FONT_SCALE = 2;

/** Text that does not scroll away, such as a header, grows less so that content keeps its room. */
export const MAX_PINNED_FONT_SCALE = 1.3;

const maxFontScaleByTitle: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  subtitle: 1.6,
  heading: 1.8,
};

/** Titles grow less than body text, as the platforms' own do, so that long words still fit. */
export function getMaxFontScale(variant: TextVariant): number {
  return maxFontScaleByTitle[variant] ?? MAX_FONT_SCALE;
}
