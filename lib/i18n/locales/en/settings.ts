export const settings = {
  title: 'Settings',
  language: 'Language',
  // Each language is named in itself, so that its speakers can find it.
  languageNames: { en: 'English', tr: 'Türkçe' },
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', system: 'Same as phone' },
  account: 'Account',
  legal: 'Legal',
  version: 'Turna, version {{version}}',
};
