import { palettes, tones, type ColorName } from '@/theme/palettes';

const MIN_CONTRAST_RATIO = 4.5;

type ColorPair = [text: ColorName, background: ColorName];

function combineColors(texts: ColorName[], backgrounds: ColorName[]) {
  return texts.flatMap((text) => backgrounds.map((background): ColorPair => [text, background]));
}

const colorPairs: ColorPair[] = [
  ...combineColors(
    ['text', 'textSecondary', 'brand', 'success', 'warning', 'error'],
    ['background', 'surface', 'field'],
  ),
  ...combineColors(
    ['text', 'textSecondary'],
    ['brandTint', 'successTint', 'warningTint', 'errorTint'],
  ),
  ...combineColors(['onHero', 'onHeroSecondary'], ['heroStart', 'heroEnd', 'cameraBackground']),
  ...Object.values(tones).map(({ foreground, background }): ColorPair => [foreground, background]),
  ['text', 'selectedSegment'],
  ['onBrand', 'brand'],
  ['onAccent', 'accent'],
  ['barcodeForeground', 'barcodeBackground'],
];

/** Relative luminance as WCAG 2 defines it, of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('the %s palette', (_colorScheme, palette) => {
  it.each(colorPairs)('keeps %s readable on %s', (text, background) => {
    const contrastRatio = getContrastRatio(palette[text], palette[background]);

    expect(contrastRatio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
