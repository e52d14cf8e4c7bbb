import { LOCALES, type Language } from './language.ts';

const countryNames: Record<Language, Intl.DisplayNames> = {
  en: new Intl.DisplayNames(LOCALES.en, { type: 'region' }),
  tr: new Intl.DisplayNames(LOCALES.tr, { type: 'region' }),
};

/** `countryCode` is ISO 3166-1 alpha-2; an unassigned code is returned as it is. */
export function getCountryName(countryCode: string, language: Language): string {
  return countryNames[language].of(countryCode) ?? countryCode;
}
