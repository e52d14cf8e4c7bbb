// The app's colours (theme/palettes.ts), for server pages and mail.

const fixedColors = {
  accent: '#FFC933',
  heroStart: '#0670B0',
  heroEnd: '#0B4F86',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E0F2FE',
  heroOverlay: 'rgba(255, 255, 255, 0.2)',
};

export const lightPalette = {
  ...fixedColors,
  background: '#F6F9FC',
  surface: '#FFFFFF',
  field: '#EDF2F7',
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
  shadow: 'rgba(18, 32, 46, 0.06)',
  brandShadow: 'rgba(6, 112, 176, 0.24)',
  gridLine: 'rgba(6, 112, 176, 0.1)',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...fixedColors,
  background: '#0B141C',
  surface: '#16232F',
  field: '#1F2F3E',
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
  shadow: 'rgba(0, 0, 0, 0.24)',
  brandShadow: 'rgba(92, 196, 247, 0.12)',
  gridLine: 'rgba(92, 196, 247, 0.1)',
};
