import { ALWAYS_OPEN, type OpeningHours } from '../../src/modules/servicePoints/openingHours.ts';
import type { ServicePointInput } from '../../src/modules/servicePoints/tables.ts';

export const MODA_LOCKER_ID = 'L-MODA';
export const KIZILAY_LOCKER_ID = 'L-KIZILAY';
export const ALSANCAK_LOCKER_ID = 'L-ALSANCAK';

export const OFFICE_HOURS: OpeningHours = [
  { weekdays: [1, 2, 3, 4, 5], periods: [{ opensAt: '08:30', closesAt: '18:00' }] },
  { weekdays: [6], periods: [{ opensAt: '09:00', closesAt: '13:00' }] },
];

export const BRANCH_HOURS: OpeningHours = [
  {
    weekdays: [1, 2, 3, 4, 5],
    periods: [
      { opensAt: '08:30', closesAt: '12:30' },
      { opensAt: '13:30', closesAt: '17:00' },
    ],
  },
];

const KADIKOY = { postalCode: '34710', district: 'Kadıköy', province: 'İstanbul' };

/** Points with fixed ids, for other seeds and the end-to-end tests. */
export const samplePoints: ServicePointInput[] = [
  {
    ...KADIKOY,
    id: MODA_LOCKER_ID,
    type: 'locker',
    name: 'Moda',
    addressLine: 'Caferağa Mah., Moda Cad. 42',
    lat: 40.9857,
    lng: 29.0262,
    openingHours: ALWAYS_OPEN,
  },
  {
    ...KADIKOY,
    id: 'B-BAHARIYE',
    type: 'branch',
    name: 'Bahariye',
    addressLine: 'Caferağa Mah., General Asım Gündüz Cad. 61',
    lat: 40.9868,
    lng: 29.0306,
    openingHours: BRANCH_HOURS,
  },
  {
    ...KADIKOY,
    id: 'O-KADIKOY',
    type: 'office',
    name: 'Anadolu Yakası',
    addressLine: 'Caferağa Mah., Damga Sok. 3',
    lat: 40.9901,
    lng: 29.0232,
    openingHours: OFFICE_HOURS,
  },
  {
    ...KADIKOY,
    id: 'A-YOGURTCU',
    type: 'atm',
    name: 'Yoğurtçu Parkı',
    addressLine: 'Caferağa Mah., Şair Nefi Sok. 18',
    lat: 40.9828,
    lng: 29.0312,
    openingHours: ALWAYS_OPEN,
  },
  {
    id: KIZILAY_LOCKER_ID,
    type: 'locker',
    name: 'Kızılay Meydanı',
    addressLine: 'Kızılay Mah., Atatürk Bul. 98',
    postalCode: '06420',
    district: 'Çankaya',
    province: 'Ankara',
    lat: 39.9199,
    lng: 32.8538,
    openingHours: ALWAYS_OPEN,
  },
  {
    id: ALSANCAK_LOCKER_ID,
    type: 'locker',
    name: 'Alsancak Garı',
    addressLine: 'Alsancak Mah., Atatürk Cad. 456',
    postalCode: '35220',
    district: 'Konak',
    province: 'İzmir',
    lat: 38.4389,
    lng: 27.1476,
    openingHours: ALWAYS_OPEN,
  },
];
