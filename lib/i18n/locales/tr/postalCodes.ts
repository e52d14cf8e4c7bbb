import type { postalCodes as english } from '../en/postalCodes';

export const postalCodes: typeof english = {
  title: 'Posta kodları',
  searchEverywhere: 'Mahalle veya kod',
  searchIn: '{{place}} içinde ara',
  chooseProvince: 'İl seç',
  promptTitle: 'Posta kodunu bulun',
  promptMessage:
    'İl ve ilçe seçin ya da tüm Türkiye’de aramak için en az {{minLength}} karakter yazın. Baktığınız iller internetsiz de açılır.',
  resultCount_one: '1 sonuç · kopyalamak için dokunun',
  resultCount_other: '{{count, number}} sonuç · kopyalamak için dokunun',
  firstResults: 'İlk {{count}} sonuç · daraltmak için ilçe adı ekleyin',
  copyHint: 'Posta kodunu kopyalar',
  widenSearch: 'Tüm Türkiye’de ara',
};
