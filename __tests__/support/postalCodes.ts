import type { PostalCode, Province } from '@/lib/api/postalCodes';

import { api } from './apiStub';

export const testAddress = {
  name: 'Zeynep Kaya',
  phone: '+905331234567',
  country: 'TR',
  province: 'İstanbul',
  district: 'Kadıköy',
  neighbourhood: 'Caferağa Mah.',
  line: 'Moda Cad. No: 42',
  postalCode: '34710',
};

const provinces: Province[] = [
  { code: '06', name: 'Ankara', lat: 39.92, lng: 32.854, districts: ['Çankaya'] },
  { code: '34', name: 'İstanbul', lat: 41.014, lng: 28.95, districts: ['Beşiktaş', 'Kadıköy'] },
];

const postalCodes: PostalCode[] = [
  { province: 'Ankara', district: 'Çankaya', neighbourhood: 'Kızılay Mah.', code: '06420' },
  { province: 'İstanbul', district: 'Beşiktaş', neighbourhood: 'Bebek Mah.', code: '34342' },
  { province: 'İstanbul', district: 'Kadıköy', neighbourhood: 'Caferağa Mah.', code: '34710' },
  { province: 'İstanbul', district: 'Kadıköy', neighbourhood: 'Göztepe Mah.', code: '34730' },
];

const countries = [
  { code: 'AE', names: { en: 'United Arab Emirates', tr: 'BAE' }, requiresPostalCode: false },
  { code: 'DE', names: { en: 'Germany', tr: 'Almanya' }, requiresPostalCode: true },
  { code: 'TR', names: { en: 'Türkiye', tr: 'Türkiye' }, requiresPostalCode: true },
];

/** Answers the requests of the address fields and the address summary. */
export function stubPostalCodeApi() {
  api.on('GET /provinces', { items: provinces });
  api.on('GET /countries', { items: countries });
  api.on('GET /postal-codes', ({ query }) => ({
    items: postalCodes.filter(({ province }) => province === query.province),
    hasMore: false,
  }));
}
