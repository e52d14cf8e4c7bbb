import type { Schemas } from '@/lib/api/types';

import { api } from './apiStub';

type LockerParcel = Schemas['LockerParcel'];

export const HOUR_MS = 3_600_000;

export function createReadyParcel(msLeft = 28.5 * HOUR_MS): LockerParcel {
  const readyAt = new Date(Date.now() + msLeft - 72 * HOUR_MS).toISOString();
  return {
    trackingNo: 'KP07730018254',
    lockerId: 'L-1',
    locker: {
      id: 'L-1',
      type: 'locker',
      name: 'Moda',
      address: 'Moda Cad. 42, Kadıköy',
      lat: 40.98,
      lng: 29.02,
      hours: 'Open 24 hours',
      openingHours: [],
    },
    status: 'ready',
    pickupCode: '482916',
    pickupBarcode: '1234567890123456',
    readyAt,
    expiresAt: new Date(Date.now() + msLeft).toISOString(),
    updatedAt: readyAt,
  };
}

export function stubLockerParcels(...items: LockerParcel[]) {
  api.on('GET /locker-parcels', { items });
  api.on('GET /archive', { items: [] });
}
