import type { address as english } from '../en/address';

export const address: typeof english = {
  foreignPhoneHint: 'Numarayı + ve ülke koduyla yazın.',
  country: 'Ülke',
  province: 'İl',
  district: 'İlçe',
  neighbourhood: 'Mahalle',
  line: 'Açık adres',
  linePlaceholder: 'Sokak, bina ve daire no',
  city: 'Şehir',
  state: 'Eyalet veya bölge (isteğe bağlı)',
  postalCode: 'Posta kodu',
  optionalPostalCode: 'Posta kodu (varsa)',
  postalCodeIs: 'Posta kodu: {{code}}',
  countryRequired: 'Ülke seçin.',
  provinceRequired: 'İl seçin.',
  districtRequired: 'İlçe seçin.',
  neighbourhoodRequired: 'Mahalle seçin.',
};
