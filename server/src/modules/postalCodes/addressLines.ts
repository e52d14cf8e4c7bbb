import { getCountryName } from '../../i18n/countries.ts';
import type { Language } from '../../i18n/language.ts';
import type { Address } from './addressSchemas.ts';
import { HOME_COUNTRY } from './countries.ts';

const joinParts = (parts: string[], separator: string) => parts.filter(Boolean).join(separator);

/** The lines below the name, for mail and labels. */
export function formatAddressLines(address: Address, language: Language): string[] {
  const { country, province, district, neighbourhood, line, postalCode } = address;
  if (country === HOME_COUNTRY)
    return [neighbourhood, line, `${postalCode} ${district}/${province}`];
  return [
    joinParts([neighbourhood, line], ', '),
    joinParts([postalCode, joinParts([district, province], ', ')], ' '),
    getCountryName(country, language),
  ];
}
