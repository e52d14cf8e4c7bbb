import { eq, sql } from 'drizzle-orm';
import { splitIntoChunks } from '../../database/chunks.ts';
import type { Queryable } from '../../database/client.ts';
import type { Language } from '../../i18n/language.ts';
import { formatOpeningHours } from './openingHours.ts';
import type { ServicePoint } from './schemas.ts';
import { servicePoints, type ServicePointInput, type ServicePointRow } from './tables.ts';

export function formatAddress({ addressLine, postalCode, district, province }: ServicePointRow) {
  return `${addressLine}, ${postalCode} ${district}, ${province}`;
}

export function toServicePoint(row: ServicePointRow, language: Language): ServicePoint {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    address: formatAddress(row),
    lat: row.lat,
    lng: row.lng,
    hours: formatOpeningHours(row.openingHours, language),
    openingHours: row.openingHours,
  };
}

/** Finds unlisted points too. */
export async function findServicePoint(
  database: Queryable,
  id: string,
): Promise<ServicePointRow | undefined> {
  const [row] = await database.select().from(servicePoints).where(eq(servicePoints.id, id));
  return row;
}

/** Inserts or updates the points by id, and lists them. */
export async function saveServicePoints(database: Queryable, points: ServicePointInput[]) {
  for (const chunk of splitIntoChunks(points)) {
    await database
      .insert(servicePoints)
      .values(chunk)
      .onConflictDoUpdate({
        target: servicePoints.id,
        set: {
          type: sql`excluded.type`,
          name: sql`excluded.name`,
          addressLine: sql`excluded.address_line`,
          postalCode: sql`excluded.postal_code`,
          district: sql`excluded.district`,
          province: sql`excluded.province`,
          lat: sql`excluded.lat`,
          lng: sql`excluded.lng`,
          openingHours: sql`excluded.opening_hours`,
          isListed: true,
          revision: sql`excluded.revision`,
        },
      });
  }
}
