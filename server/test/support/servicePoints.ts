import { randomUUID } from 'node:crypto';
import { ALWAYS_OPEN } from '../../src/modules/servicePoints/openingHours.ts';
import { saveServicePoints } from '../../src/modules/servicePoints/servicePoints.ts';
import type { ServicePointInput } from '../../src/modules/servicePoints/tables.ts';
import type { TestServer } from './testServer.ts';

/** Saves a service point, by default a locker in Kadıköy with a unique id. */
export async function createServicePoint(
  { database }: TestServer,
  overrides: Partial<ServicePointInput> = {},
): Promise<ServicePointInput> {
  const point: ServicePointInput = {
    id: randomUUID(),
    type: 'locker',
    name: 'Moda',
    addressLine: 'Caferağa Mah., Moda Cad. 42',
    postalCode: '34710',
    district: 'Kadıköy',
    province: 'İstanbul',
    lat: 40.9857,
    lng: 29.0262,
    openingHours: ALWAYS_OPEN,
    ...overrides,
  };
  await saveServicePoints(database, [point]);
  return point;
}
