import { arrayContains, arrayOverlaps, desc, gte, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/client.ts';
import { tariffZones, type TariffZone } from './tables.ts';

export const OTHER_COUNTRIES = '*';

/** The narrowest band that reaches `distanceKm`. */
export async function findDomesticZone(queryable: Queryable, distanceKm: number) {
  const [zone] = await queryable
    .select()
    .from(tariffZones)
    .where(gte(tariffZones.maxDistanceKm, distanceKm))
    .orderBy(tariffZones.maxDistanceKm)
    .limit(1);
  return zone;
}

/** The zone that lists `countryCode`, otherwise the zone of all other countries. */
export async function findInternationalZone(queryable: Queryable, countryCode: string) {
  const [zone] = await queryable
    .select()
    .from(tariffZones)
    .where(arrayOverlaps(tariffZones.countries, [countryCode, OTHER_COUNTRIES]))
    .orderBy(desc(arrayContains(tariffZones.countries, [countryCode])))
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
