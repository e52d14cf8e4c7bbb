import { eq, min } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { compareTurkish, foldForSearch } from '../../i18n/turkishText.ts';
import { PROVINCES, type Province } from './provinces.ts';
import { createRevisionCache } from './revisionCache.ts';
import type { PostalCode } from './schemas.ts';
import { postalCodes } from './tables.ts';

export const postalCodeFields = {
  province: postalCodes.province,
  district: postalCodes.district,
  neighbourhood: postalCodes.neighbourhood,
  code: postalCodes.code,
};

// The districts take a scan of the whole list, and a province has up to 4,300 rows.
const getCachedProvinces = createRevisionCache<(Province & { districts: string[] })[]>();
const getCachedCodes = createRevisionCache<PostalCode[]>();

async function readProvinces(database: Database) {
  const rows = await database
    .select({ province: postalCodes.province, district: postalCodes.district })
    .from(postalCodes)
    .groupBy(postalCodes.province, postalCodes.district)
    .orderBy(min(postalCodes.sortIndex));
  return PROVINCES.map((province) => ({
    ...province,
    districts: rows.filter((row) => row.province === province.name).map((row) => row.district),
  })).sort((left, right) => compareTurkish(left.name, right.name));
}

// `async`, because a Drizzle query that is returned unawaited runs again on every `await`.
async function readPostalCodes(database: Database, province: string) {
  return database
    .select(postalCodeFields)
    .from(postalCodes)
    .where(eq(postalCodes.province, province))
    .orderBy(postalCodes.sortIndex);
}

export function listProvinces(database: Database) {
  return getCachedProvinces(database, 'all', () => readProvinces(database));
}

/** `district` ignores case and diacritics; without it, the whole province is listed. */
export async function listPostalCodes(
  database: Database,
  { name }: Province,
  district?: string,
): Promise<PostalCode[]> {
  const rows = await getCachedCodes(database, name, () => readPostalCodes(database, name));
  if (!district) return rows;
  const districtName = [...new Set(rows.map((row) => row.district))].find(
    (candidate) => foldForSearch(candidate) === foldForSearch(district),
  );
  return rows.filter((row) => row.district === districtName);
}
