import { drawEnvelopeGallery } from './art/galleries.ts';
import * as heritage from './art/heritageScenes.ts';
import * as nature from './art/natureScenes.ts';
import type { SampleProduct } from './catalogueTypes.ts';

export const sampleEnvelopes: SampleProduct[] = [
  {
    categorySlug: 'journeys',
    title: { en: 'Eastern Express cover', tr: 'Doğu Ekspresi zarfı' },
    description: {
      en: 'The winter train from Ankara to Kars, postmarked at the end of the line.',
      tr: 'Ankara’dan Kars’a uzanan kış treni; son durakta damgalandı.',
    },
    price: '185.00',
    stock: 36,
    gallery: drawEnvelopeGallery(heritage.easternExpress, 40, 'KARS'),
  },
  {
    categorySlug: 'journeys',
    title: { en: 'Bosphorus by night cover', tr: 'Boğaz’da gece zarfı' },
    description: {
      en: 'The last ferry passes under the bridge between two continents.',
      tr: 'Son vapur, iki kıtayı birleştiren köprünün altından geçiyor.',
    },
    price: '195.00',
    stock: 48,
    gallery: drawEnvelopeGallery(heritage.bosphorus, 40, 'İSTANBUL'),
  },
  {
    categorySlug: 'journeys',
    title: { en: 'Blue Voyage cover', tr: 'Mavi Yolculuk zarfı' },
    description: {
      en: 'A Bodrum gulet under full sail in the Gulf of Gökova.',
      tr: 'Gökova Körfezi’nde pupa yelken bir Bodrum guleti.',
    },
    price: '170.00',
    stock: 2,
    gallery: drawEnvelopeGallery(heritage.gulet, 35, 'BODRUM'),
  },
  {
    categorySlug: 'commemorative',
    title: { en: 'Peace in the World cover', tr: 'Dünyada Barış zarfı' },
    description: {
      en: 'Issued for World Peace Day, with a dove and an olive branch.',
      tr: 'Dünya Barış Günü anısına, güvercin ve zeytin dalıyla.',
    },
    price: '160.00',
    stock: 90,
    gallery: drawEnvelopeGallery(nature.dove, 30, 'ANKARA'),
  },
  {
    categorySlug: 'commemorative',
    title: { en: 'Saros seahorse cover', tr: 'Saros denizatı zarfı' },
    description: {
      en: 'Issued for World Oceans Day, from the reefs of the Gulf of Saros.',
      tr: 'Dünya Okyanuslar Günü anısına, Saros Körfezi’nin resiflerinden.',
    },
    price: '160.00',
    stock: 54,
    gallery: drawEnvelopeGallery(nature.seahorse, 30, 'EDİRNE'),
  },
  {
    categorySlug: 'commemorative',
    title: { en: 'Grape harvest cover', tr: 'Bağ bozumu zarfı' },
    description: {
      en: 'September on Bozcaada, when the whole island gathers its grapes.',
      tr: 'Bozcaada’da eylül: bütün ada bağ bozumunda.',
    },
    price: '150.00',
    stock: 0,
    gallery: drawEnvelopeGallery(nature.grapes, 25, 'BOZCAADA'),
  },
];
