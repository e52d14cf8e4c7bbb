import type { LocalizedText } from '../../i18n/language.ts';
import type { ShipmentStatus } from './tables.ts';

interface EventType extends LocalizedText {
  /** The status that the event implies, if any. */
  status?: ShipmentStatus;
}

/** UPU EMSEVT codes and our own, in order of progress: of simultaneous events, the later wins. */
export const eventTypes = {
  PRE_ACCEPTED: { en: 'Waiting to be handed in', tr: 'Kargoya verilmesi bekleniyor' },
  PRE_ACCEPTANCE_CANCELLED: { en: 'Cancelled by the sender', tr: 'Gönderici iptal etti' },
  PRE_ACCEPTANCE_EXPIRED: {
    en: 'Not handed in on time',
    tr: 'Süresi içinde kargoya verilmedi',
  },
  EMA: { status: 'accepted', en: 'Accepted', tr: 'Kabul edildi' },
  EDD: { status: 'in_transit', en: 'Arrived at the sorting centre', tr: 'İşleme merkezine ulaştı' },
  EDE: { status: 'in_transit', en: 'Left the sorting centre', tr: 'İşleme merkezinden çıktı' },
  EMB: {
    status: 'in_transit',
    en: 'Arrived at the international office',
    tr: 'Uluslararası işleme merkezine ulaştı',
  },
  EMC: { status: 'in_transit', en: 'Left the country of origin', tr: 'Çıkış ülkesinden ayrıldı' },
  EMD: {
    status: 'in_transit',
    en: 'Arrived in the destination country',
    tr: 'Varış ülkesine ulaştı',
  },
  EDB: { status: 'in_transit', en: 'Presented to customs', tr: 'Gümrüğe sunuldu' },
  EME: { status: 'in_transit', en: 'Held by customs', tr: 'Gümrükte bekletiliyor' },
  EDC: { status: 'in_transit', en: 'Released from customs', tr: 'Gümrük işlemleri tamamlandı' },
  EMF: {
    status: 'in_transit',
    en: 'Left the international office',
    tr: 'Uluslararası işleme merkezinden çıktı',
  },
  LOCKER_ANNOUNCED: { en: 'Routed to a parcel locker', tr: 'Kargo dolabına yönlendirildi' },
  EMG: { status: 'at_branch', en: 'Arrived at the delivery branch', tr: 'Dağıtım şubesine ulaştı' },
  EDG: { status: 'out_for_delivery', en: 'Out for delivery', tr: 'Dağıtıma çıktı' },
  EMH: { status: 'at_branch', en: 'Delivery attempt failed', tr: 'Teslim edilemedi' },
  EDH: { status: 'at_branch', en: 'Ready for pickup', tr: 'Şubede teslim almaya hazır' },
  LOCKER_DEPOSITED: {
    status: 'in_locker',
    en: 'Placed in the parcel locker',
    tr: 'Kargo dolabına bırakıldı',
  },
  RECIPIENT_NOTIFIED: { en: 'Recipient notified', tr: 'Alıcıya bilgi verildi' },
  LOCKER_COLLECTED: {
    status: 'delivered',
    en: 'Collected from the parcel locker',
    tr: 'Kargo dolabından teslim alındı',
  },
  EMI: { status: 'delivered', en: 'Delivered', tr: 'Teslim edildi' },
  LOCKER_EXPIRED: {
    status: 'returned',
    en: 'Not collected in time; returning to the sender',
    tr: 'Süresi içinde alınmadı, göndericiye iade ediliyor',
  },
  RETURN_STARTED: {
    status: 'returned',
    en: 'Returning to the sender',
    tr: 'Göndericiye iade ediliyor',
  },
  RETURN_DELIVERED: {
    status: 'returned',
    en: 'Delivered back to the sender',
    tr: 'Göndericiye iade edildi',
  },
} satisfies Record<string, EventType>;

export type EventCode = keyof typeof eventTypes;

const eventTypesByCode = new Map(
  Object.entries<EventType>(eventTypes).map(([code, type], rank) => [code, { ...type, rank }]),
);

export function findEventType(code: string) {
  return eventTypesByCode.get(code);
}

interface TimedEvent {
  /** ISO 8601 in UTC with milliseconds, which sorts as text. */
  time: string;
  code: string;
}

export function compareNewestFirst(left: TimedEvent, right: TimedEvent): number {
  if (left.time !== right.time) return left.time < right.time ? 1 : -1;
  return (findEventType(right.code)?.rank ?? -1) - (findEventType(left.code)?.rank ?? -1);
}

/** The status of the newest event that implies one, whatever the order of `events`. */
export function deriveStatus(events: TimedEvent[]): ShipmentStatus {
  const statuses = events
    .toSorted(compareNewestFirst)
    .flatMap(({ code }) => findEventType(code)?.status ?? []);
  // The way back is scanned with the ordinary codes, up to "delivered".
  return statuses.includes('returned') ? 'returned' : (statuses[0] ?? 'unknown');
}
