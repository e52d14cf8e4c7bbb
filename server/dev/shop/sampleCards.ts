import { drawCardGallery } from './art/galleries.ts';
import * as heritage from './art/heritageScenes.ts';
import * as nature from './art/natureScenes.ts';
import type { SampleProduct } from './catalogueTypes.ts';

export const sampleCards: SampleProduct[] = [
  {
    categorySlug: 'cards',
    title: { en: 'Rize tea card', tr: 'Rize çayı kartı' },
    description: {
      en: 'A tulip-shaped glass before the terraces of the Black Sea coast.',
      tr: 'Karadeniz’in çay bahçelerine karşı ince belli bir bardak.',
    },
    price: '45.00',
    stock: 400,
    gallery: drawCardGallery(heritage.tea),
  },
  {
    categorySlug: 'cards',
    title: { en: 'Mount Ararat card', tr: 'Ağrı Dağı kartı' },
    description: {
      en: 'The country’s highest peak at sunrise, seen from Doğubayazıt.',
      tr: 'Ülkenin en yüksek zirvesi, gün doğumunda Doğubayazıt’tan.',
    },
    price: '45.00',
    stock: 220,
    gallery: drawCardGallery(heritage.ararat),
  },
  {
    categorySlug: 'cards',
    title: { en: 'Sarıkamış winter card', tr: 'Sarıkamış kış kartı' },
    description: {
      en: 'A red fox in the crystal snow of the Scots pine forests.',
      tr: 'Sarıçam ormanlarının kristal karında bir kızıl tilki.',
    },
    price: '50.00',
    stock: 4,
    gallery: drawCardGallery(nature.fox),
  },
  {
    categorySlug: 'cards',
    title: { en: 'Alaçatı windmills card', tr: 'Alaçatı değirmenleri kartı' },
    description: {
      en: 'Stone windmills above the lavender fields of the Çeşme peninsula.',
      tr: 'Çeşme Yarımadası’nın lavanta tarlaları üzerinde taş yel değirmenleri.',
    },
    price: '40.00',
    stock: 160,
    gallery: drawCardGallery(heritage.windmills),
  },
  {
    categorySlug: 'cards',
    title: { en: 'İzmir Clock Tower card', tr: 'İzmir Saat Kulesi kartı' },
    description: {
      en: 'Sunset on Konak Square, where the city has met since 1901.',
      tr: 'Kentin 1901’den beri buluşma noktası Konak Meydanı’nda gün batımı.',
    },
    price: '40.00',
    stock: 135,
    gallery: drawCardGallery(heritage.clockTower),
  },
];
