import { arrayContains, asc, desc, gte, sql, type SQL } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/client.ts';
import { memoizeByDatabase } from '../../database/memoize.ts';
import { getHolidaysField } from './businessDays.ts';
import { tariffZones, type TariffZone } from './tables.ts';

export const OTHER_COUNTRIES = '*';

export type ZoneCriterion = { distanceKm: number } | { countryCode: string };

const prepareZoneQuery = (name: string, where: SQL, orderBy: SQL) =>
  memoizeByDatabase((queryable: Queryable) => {
    const { rates, etaDaysMin, etaDaysMax } = tariffZones;
    const holidays = getHolidaysField(sql.placeholder('fromDate'));
    return queryable
      .select({ rates, etaDaysMin, etaDaysMax, holidays })
      .from(tariffZones)
      .where(where)
      .orderBy(orderBy)
      .limit(1)
      .prepare(name);
  });

const getDomesticZoneQuery = prepareZoneQuery(
  'find_domestic_zone',
  gte(tariffZones.maxDistanceKm, sql.placeholder('distanceKm')),
  asc(tariffZones.maxDistanceKm),
);

const listsCountry = sql`${sql.placeholder('countryCode')} = any(${tariffZones.countries})`;

const getInternationalZoneQuery = prepareZoneQuery(
  'find_international_zone',
  sql`${listsCountry} or ${arrayContains(tariffZones.countries, [OTHER_COUNTRIES])}`,
  desc(listsCountry),
);

/**
 * The narrowest band that reaches the distance; or the zone that lists the country, otherwise that
 * of all other countries. The holidays from `fromDate` on come in the same query.
 */
export async function findZone(queryable: Queryable, criterion: ZoneCriterion, fromDate: string) {
  const getQuery = 'distanceKm' in criterion ? getDomesticZoneQuery : getInternationalZoneQuery;
  const [zone] = await getQuery(queryable).execute({ ...criterion, fromDate });
  return zone;
}

export async function hasTariff(queryable: Queryable): Promise<boolean> {
  return (await queryable.$count(tariffZones)) > 0;
}

export async function replaceTariff(database: Database, zones: TariffZone[]): Promise<void> {
  await database.transaction(async (transaction) => {
    // Blocks a concurrent import, but no reader.
    await transaction.execute(sql`lock table ${tariffZones} in exclusive mode`);
    await transaction.delete(tariffZones);
    await transaction.insert(tariffZones).values(zones);
  });
}
