import type { Address } from '../src/modules/postalCodes/addressSchemas.ts';

// Invented people at addresses that pass `validateAddress`.

export const ISTANBUL_ADDRESS: Address = {
  name: 'Zeynep Kaya',
  phone: '+905331234567',
  country: 'TR',
  province: 'İstanbul',
  district: 'Kadıköy',
  neighbourhood: 'Caferağa Mah.',
  line: 'Moda Cad. No: 42 D: 5',
  postalCode: '34710',
};

export const ANKARA_ADDRESS: Address = {
  name: 'Elif Yılmaz',
  phone: '+905321234567',
  country: 'TR',
  province: 'Ankara',
  district: 'Çankaya',
  neighbourhood: 'Kızılay Mah.',
  line: 'Menekşe Sok. No: 8 D: 3',
  postalCode: '06420',
};

export const IZMIR_ADDRESS: Address = {
  name: 'Can Öztürk',
  phone: '+905421234567',
  country: 'TR',
  province: 'İzmir',
  district: 'Konak',
  neighbourhood: 'Alsancak Mah.',
  line: 'Kıbrıs Şehitleri Cad. No: 17',
  postalCode: '35220',
};

export const BERLIN_ADDRESS: Address = {
  name: 'Deniz Şahin',
  phone: '+4915123456789',
  country: 'DE',
  province: '',
  district: 'Berlin',
  neighbourhood: '',
  line: 'Oranienstraße 25',
  postalCode: '10999',
};
