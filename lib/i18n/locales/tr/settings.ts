import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ayarlar',
  language: 'Dil',
  languageNames: { en: 'English', tr: 'Türkçe' },
  theme: 'Tema',
  themes: { light: 'Açık', dark: 'Koyu', system: 'Telefonla aynı' },
  account: 'Hesap',
  legal: 'Yasal bilgiler',
  version: 'Turna, sürüm {{version}}',
};
