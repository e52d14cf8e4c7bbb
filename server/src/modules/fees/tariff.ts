import { arrayContains, arrayOverlaps, desc, gte, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/client.ts';
import { getHolidaysField } from './businessDays.ts';
import { tariffZones, type TariffZone } from './tables.ts';

export const OTHER_COUNTRIES = '*';

export type ZoneCriterion = { distanceKm: number } | { countryCode: string };

function getZoneClauses(criterion: ZoneCriterion) {
  const { maxDistanceKm, countries } = tariffZones;
  if ('distanceKm' in criterion) {
    return { where: gte(maxDistanceKm, criterion.distanceKm), orderBy: maxDistanceKm };
  }
  return {
    where: arrayOverlaps(countries, [criterion.countryCode, OTHER_COUNTRIES]),
    orderBy: desc(arrayContains(countries, [criterion.countryCode])),
  };
}

/**
 * The narrowest band that reaches the distance; or the zone that lists the country, otherwise that
 * of all other countries. The holidays from `fromDate` on come in the same query.
 */
export async function findZone(queryable: Queryable, criterion: ZoneCriterion, fromDate: string) {
  const { rates, etaDaysMin, etaDaysMax } = tariffZones;
  const { where, orderBy } = getZoneClauses(criterion);
  const [zone] = await queryable
    .select({ rates, etaDaysMin, etaDaysMax, holidays: getHolidaysField(fromDate) })
    .from(tariffZones)
    .where(where)
    .orderBy(orderBy)
    .limit(1);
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
