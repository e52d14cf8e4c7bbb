/** The app's colours, for server pages and mail. */
export const lightPalette = {
  background: '#F6F9FC',
  surface: '#FFFFFF',
  field: '#EDF2F7',
  border: '#DFE7EF',
  text: '#12202E',
  secondaryText: '#526173',
  brand: '#0670B0',
  onBrand: '#FFFFFF',
  brandTint: '#E0F2FE',
  success: '#1B7336',
  successTint: '#E5F6EA',
  error: '#B92525',
  errorTint: '#FCECEC',
};

export const darkPalette: typeof lightPalette = {
  background: '#0B141C',
  surface: '#16232F',
  field: '#1F2F3E',
  border: '#27394A',
  text: '#EEF4FA',
  secondaryText: '#9DAEBF',
  brand: '#5CC4F7',
  onBrand: '#06202F',
  brandTint: '#12364D',
  success: '#6FD992',
  successTint: '#143323',
  error: '#FF9A9A',
  errorTint: '#401A1C',
};

export const FONT_FAMILY = "system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif";
