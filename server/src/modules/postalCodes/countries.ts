import { getCountries } from 'libphonenumber-js';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { getCountryName } from '../../i18n/countries.ts';

export const HOME_COUNTRY = 'TR';

/** Every inhabited country and territory: those that have a telephone numbering plan. */
export const COUNTRIES = getCountries().map((code) => ({
  code: String(code),
  names: { en: getCountryName(code, 'en'), tr: getCountryName(code, 'tr') },
  requiresPostalCode: !isValidPostalCode('', code),
}));

const countryCodes = new Set(COUNTRIES.map((country) => country.code));

export function isCountryCode(code: string): boolean {
  return countryCodes.has(code);
}

/** A country with no known format accepts any `postalCode`, including an empty one. */
export function isValidPostalCode(postalCode: string, countryCode: string): boolean {
  return (
    !postcodeValidatorExistsForCountry(countryCode) || postcodeValidator(postalCode, countryCode)
  );
}
