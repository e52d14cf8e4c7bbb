import { eq, min } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import { createRevisionCache } from '../../database/revisionCache.ts';
import { encodeJson, type EncodedJson } from '../../http/encodedJson.ts';
import { compareTurkish, foldForSearch } from '../../i18n/turkishText.ts';
import { PROVINCES, type Province } from './provinces.ts';
import type { PostalCodeList, ProvinceList } from './schemas.ts';
import { postalCodeRevision, postalCodes } from './tables.ts';

const getRevisionQuery = memoizeByDatabase((database) =>
  database.select().from(postalCodeRevision).prepare('get_postal_code_revision'),
);

async function getRevision(database: Database) {
  const [revision] = await getRevisionQuery(database).execute();
  return revision?.id;
}

// The districts take a scan of the whole list, and a province has up to 4,300 rows.
const getCachedProvinces = createRevisionCache<EncodedJson<ProvinceList>>(getRevision);
const getCachedCodes = createRevisionCache<EncodedJson<PostalCodeList>>(getRevision);

async function readProvinces(database: Database) {
  const rows = await database
    .select({ province: postalCodes.province, district: postalCodes.district })
    .from(postalCodes)
    .groupBy(postalCodes.province, postalCodes.district)
    .orderBy(min(postalCodes.sortIndex));
  const items = PROVINCES.map((province) => ({
    ...province,
    districts: rows.filter((row) => row.province === province.name).map((row) => row.district),
  })).sort((left, right) => compareTurkish(left.name, right.name));
  return encodeJson({ items });
}

async function readPostalCodes(database: Database, province: string) {
  const items = await database
    .select({
      province: postalCodes.province,
      district: postalCodes.district,
      neighbourhood: postalCodes.neighbourhood,
      code: postalCodes.code,
    })
    .from(postalCodes)
    .where(eq(postalCodes.province, province))
    .orderBy(postalCodes.sortIndex);
  return encodeJson({ items, hasMore: false });
}

export function getProvinceList(database: Database) {
  return getCachedProvinces(database, 'all', () => readProvinces(database));
}

export function getProvinceCodeList(database: Database, { name }: Province) {
  return getCachedCodes(database, name, () => readPostalCodes(database, name));
}

/** `district` ignores case and diacritics. */
export async function getDistrictCodeList(
  database: Database,
  province: Province,
  district: string,
) {
  const { items } = (await getProvinceCodeList(database, province)).body;
  const districtName = [...new Set(items.map((item) => item.district))].find(
    (candidate) => foldForSearch(candidate) === foldForSearch(district),
  );
  // Unknown districts share one key, which bounds the cache.
  return getCachedCodes(database, `${province.name}/${districtName ?? ''}`, () =>
    encodeJson({ items: items.filter((item) => item.district === districtName), hasMore: false }),
  );
}
