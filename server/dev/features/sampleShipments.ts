import type { EventCode } from '../../src/modules/tracking/eventCodes.ts';
import type { ShipmentLocation } from '../../src/modules/tracking/ingestion.ts';

export interface SampleShipment {
  trackingNo: string;
  origin: ShipmentLocation;
  destination: ShipmentLocation;
  deliveryInDays?: number;
  events: [hoursAgo: number, code: EventCode, place: string][];
}

export const toProvince = (province: string) => ({ country: 'TR', province });

export const lockerShipment: SampleShipment = {
  trackingNo: 'KP07730018254',
  origin: toProvince('Bursa'),
  destination: toProvince('İstanbul'),
  events: [
    [44.3, 'EMA', 'Nilüfer, Bursa'],
    [37.6, 'EDE', 'Bursa'],
    [26.2, 'EDD', 'İstanbul'],
    [9.4, 'EMG', 'Kadıköy, İstanbul'],
  ],
};

export const sampleShipments: SampleShipment[] = [
  {
    trackingNo: 'KP04821937465',
    origin: toProvince('Ankara'),
    destination: toProvince('İstanbul'),
    deliveryInDays: 0,
    events: [
      [42.7, 'EMA', 'Çankaya, Ankara'],
      [35.2, 'EDE', 'Ankara'],
      [14.6, 'EDD', 'İstanbul'],
      [3.3, 'EMG', 'Kadıköy, İstanbul'],
      [0.7, 'EDG', 'Kadıköy, İstanbul'],
    ],
  },
  {
    trackingNo: 'RR473124829TR',
    origin: toProvince('İzmir'),
    destination: { country: 'DE' },
    events: [
      [190.4, 'EMA', 'Konak, İzmir'],
      [168.8, 'EMB', 'İstanbul'],
      [150.1, 'EMC', 'İstanbul'],
      [121.5, 'EMD', 'Frankfurt'],
      [97.3, 'EDC', 'Frankfurt'],
      [51.9, 'EDG', 'Berlin'],
      [47.2, 'EMI', 'Berlin'],
    ],
  },
  {
    trackingNo: 'KP05512804371',
    origin: toProvince('Trabzon'),
    destination: toProvince('Antalya'),
    deliveryInDays: 3,
    events: [[1.4, 'EMA', 'Ortahisar, Trabzon']],
  },
  {
    trackingNo: 'KP06193750428',
    origin: toProvince('Gaziantep'),
    destination: toProvince('İstanbul'),
    deliveryInDays: 2,
    events: [
      [20.8, 'EMA', 'Şahinbey, Gaziantep'],
      [15.3, 'EDE', 'Gaziantep'],
      [2.6, 'EDD', 'Ankara'],
    ],
  },
  {
    trackingNo: 'CP123456785DE',
    origin: { country: 'DE' },
    destination: toProvince('Ankara'),
    events: [
      [140.2, 'EMA', 'München'],
      [118.7, 'EMC', 'Frankfurt'],
      [70.4, 'EMD', 'İstanbul'],
      [49.1, 'EDB', 'İstanbul'],
      [22.5, 'EME', 'İstanbul'],
    ],
  },
  {
    trackingNo: 'KP03358461907',
    origin: toProvince('İstanbul'),
    destination: toProvince('Eskişehir'),
    events: [
      [68.9, 'EMA', 'Beşiktaş, İstanbul'],
      [47.4, 'EDD', 'Eskişehir'],
      [27.8, 'EDG', 'Tepebaşı, Eskişehir'],
      [23.1, 'EMH', 'Tepebaşı, Eskişehir'],
      [19.6, 'EDH', 'Tepebaşı, Eskişehir'],
    ],
  },
  {
    trackingNo: 'KP02947115836',
    origin: toProvince('İstanbul'),
    destination: toProvince('Van'),
    events: [
      [330.5, 'EMA', 'Üsküdar, İstanbul'],
      [262.3, 'EMG', 'İpekyolu, Van'],
      [239.8, 'EMH', 'İpekyolu, Van'],
      [143.2, 'RETURN_STARTED', 'İpekyolu, Van'],
      [72.6, 'EMI', 'Üsküdar, İstanbul'],
    ],
  },
  {
    trackingNo: 'KP08064529713',
    origin: toProvince('İstanbul'),
    destination: toProvince('Muğla'),
    events: [[6.2, 'PRE_ACCEPTED', 'İstanbul']],
  },
];
