import type { ArchiveEntry } from '@/lib/api/archive';
import type { Shipment } from '@/lib/api/tracking';

import { api } from './apiStub';

export function createShipment(fields: Partial<Shipment> = {}): Shipment {
  const time = '2025-03-04T09:00:00.000Z';
  return {
    trackingNo: 'KP04821937465',
    status: 'in_transit',
    lastUpdate: time,
    origin: 'Ankara',
    destination: 'İstanbul',
    estimatedDeliveryDate: null,
    events: [{ time, place: 'Çankaya', code: 'EDE', description: 'Left the sorting centre' }],
    ...fields,
  };
}

export function createArchiveEntry(
  label: string | null,
  shipment = createShipment(),
): ArchiveEntry {
  const { trackingNo, status, lastUpdate } = shipment;
  return { id: trackingNo, trackingNo, label, addedAt: lastUpdate, lastStatus: status, shipment };
}

/** Answers `POST /tracking` as a server that knows only `shipments`. */
export function stubTracking(...shipments: Shipment[]) {
  api.on('POST /tracking', ({ body }) => ({
    results: (body as { trackingNumbers: string[] }).trackingNumbers.map((trackingNo) => ({
      trackingNo,
      shipment: shipments.find((shipment) => shipment.trackingNo === trackingNo) ?? null,
    })),
  }));
}
