import { and, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/client.ts';
import { createValidationError } from '../../http/problems.ts';
import type { LocalizedText } from '../../i18n/language.ts';
import { fillText } from '../../i18n/validationMessages.ts';
import { addressMessages, type Address, type Scope } from './addressSchemas.ts';
import { HOME_COUNTRY, isValidPostalCode } from './countries.ts';
import { findProvince } from './provinces.ts';
import { postalCodes } from './tables.ts';

interface AddressIssue {
  field: keyof Address;
  message: LocalizedText;
}

export function getScope(countryCode: string): Scope {
  return countryCode === HOME_COUNTRY ? 'domestic' : 'international';
}

export function getScopeMessage(expectedScope: Scope): LocalizedText {
  return expectedScope === 'domestic'
    ? addressMessages.mustBeDomestic
    : addressMessages.mustBeInternational;
}

async function findDomesticIssue(
  queryable: Queryable,
  { province, district, neighbourhood, postalCode }: Address,
): Promise<AddressIssue | undefined> {
  if (findProvince(province)?.name !== province) {
    return { field: 'province', message: addressMessages.unknownProvince };
  }
  // Any other row of the district shows that only the neighbourhood is wrong.
  const [row] = await queryable
    .select({ neighbourhood: postalCodes.neighbourhood, code: postalCodes.code })
    .from(postalCodes)
    .where(and(eq(postalCodes.province, province), eq(postalCodes.district, district)))
    .orderBy(desc(eq(postalCodes.neighbourhood, neighbourhood)))
    .limit(1);
  if (!row) return { field: 'district', message: addressMessages.unknownDistrict };
  if (row.neighbourhood !== neighbourhood) {
    return { field: 'neighbourhood', message: addressMessages.unknownNeighbourhood };
  }
  if (row.code !== postalCode) {
    const message = fillText(addressMessages.mismatchedPostalCode, { code: row.code });
    return { field: 'postalCode', message };
  }
  return undefined;
}

async function findIssue(
  queryable: Queryable,
  address: Address,
  expectedScope?: Scope,
): Promise<AddressIssue | undefined> {
  const scope = getScope(address.country);
  if (expectedScope && scope !== expectedScope) {
    return { field: 'country', message: getScopeMessage(expectedScope) };
  }
  if (scope === 'domestic') return findDomesticIssue(queryable, address);
  if (isValidPostalCode(address.postalCode, address.country)) return undefined;
  return { field: 'postalCode', message: addressMessages.invalidPostalCode };
}

/**
 * Checks a domestic address against the postal code list, and a foreign one against its country's
 * postal code format. Throws a validation error for a field such as `${fieldPrefix}.district`.
 */
export async function validateAddress(
  queryable: Queryable,
  address: Address,
  fieldPrefix: string,
  { scope }: { scope?: Scope } = {},
): Promise<void> {
  const issue = await findIssue(queryable, address, scope);
  if (issue) throw createValidationError({ [`${fieldPrefix}.${issue.field}`]: issue.message });
}
