export * from './ligatures';
export * from './metrics';
export * from './palettes';
export * from './themeContext';
export * from './typeScale';
export * from './useGutter';
export * from './useIsLargeText';
export * from './useIsShortScreen';
