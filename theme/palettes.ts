/** Colours that are the same in both themes. */
const fixedColors = {
  accent: '#FFC933',
  onAccent: '#12202E',
  heroStart: '#0670B0',
  heroEnd: '#0B4F86',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E0F2FE',
  heroOverlay: 'rgba(255, 255, 255, 0.2)',
  /** Barcodes stay black on white so that scanners read them. */
  barcodeForeground: '#000000',
  barcodeBackground: '#FFFFFF',
  cameraBackground: '#0B141C',
  scrim: 'rgba(11, 20, 28, 0.6)',
};

const light = {
  ...fixedColors,
  background: '#F6F9FC',
  surface: '#FFFFFF',
  field: '#EDF2F7',
  /** The chosen segment, on a `field` track. */
  selectedSegment: '#FFFFFF',
  border: '#DFE7EF',
  text: '#12202E',
  textSecondary: '#526173',
  brand: '#0670B0',
  onBrand: '#FFFFFF',
  brandTint: '#E0F2FE',
  success: '#1B7336',
  successTint: '#E5F6EA',
  warning: '#8A5300',
  warningTint: '#FFF3D1',
  error: '#B92525',
  errorTint: '#FCECEC',
  shadow: 'rgba(18, 32, 46, 0.06)',
  brandShadow: 'rgba(6, 112, 176, 0.24)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  ...fixedColors,
  background: '#0B141C',
  surface: '#16232F',
  field: '#1F2F3E',
  selectedSegment: '#3A5268',
  border: '#27394A',
  text: '#EEF4FA',
  textSecondary: '#9DAEBF',
  brand: '#5CC4F7',
  onBrand: '#06202F',
  brandTint: '#12364D',
  success: '#6FD992',
  successTint: '#143323',
  warning: '#FFD166',
  warningTint: '#3A2D0C',
  error: '#FF9A9A',
  errorTint: '#401A1C',
  shadow: 'rgba(0, 0, 0, 0.24)',
  brandShadow: 'rgba(92, 196, 247, 0.12)',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** A foreground and the tint behind it, for badges, notices and icon tiles. */
export const tones = {
  brand: { foreground: 'brand', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  neutral: { foreground: 'textSecondary', background: 'field' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
