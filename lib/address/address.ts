import type { Schemas } from '@/lib/api/types';

export type Address = Schemas['Address'];
export type Scope = Schemas['Scope'];

export const HOME_COUNTRY = 'TR';

const joinParts = (parts: (string | undefined)[], separator: string) =>
  parts.filter(Boolean).join(separator);

/** The lines below the name. `countryName` is shown for a foreign address only. */
export function formatAddressLines(address: Address, countryName = address.country): string[] {
  const { country, province, district, neighbourhood, line, postalCode } = address;
  const region = joinParts([district, province, country === HOME_COUNTRY ? '' : countryName], ', ');
  // “No: 17” and “D: 5” wrap as a whole.
  const street = line.replace(/: (?=\d)/g, ':\u00A0');
  return [joinParts([neighbourhood, street], ', '), joinParts([postalCode, region], ' ')];
}
