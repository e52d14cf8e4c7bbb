import { drawAlbumGallery } from './art/galleries.ts';
import * as heritage from './art/heritageScenes.ts';
import * as nature from './art/natureScenes.ts';
import type { SampleProduct } from './catalogueTypes.ts';

export const sampleAlbums: SampleProduct[] = [
  {
    categorySlug: 'albums',
    title: { en: '2027 year album', tr: '2027 yıllık albümü' },
    description: {
      en: 'The year’s issues in one cloth-bound volume, each with its story.',
      tr: 'Yılın pulları, öyküleriyle birlikte bez ciltli tek bir albümde.',
    },
    price: '1450.00',
    stock: 25,
    gallery: drawAlbumGallery(
      { title: '2027 Pulları', subtitle: 'Yıllık Albüm', color: '#7A1F2B', motif: 'paper-crane' },
      [
        heritage.cappadocia,
        nature.flamingo,
        nature.tulips,
        heritage.maidensTower,
        nature.turtle,
        heritage.galata,
        nature.sunflower,
        heritage.troy,
      ],
    ),
  },
  {
    categorySlug: 'albums',
    title: { en: 'Anatolian wildlife album', tr: 'Anadolu yaban hayatı albümü' },
    description: {
      en: 'Eight stamps of the birds and animals of Anatolia, with field notes.',
      tr: 'Anadolu’nun kuşlarını ve hayvanlarını anlatan sekiz pul ve gözlem notları.',
    },
    price: '890.00',
    stock: 18,
    gallery: drawAlbumGallery(
      { title: 'Yaban Hayatı', subtitle: 'Anadolu’nun Canlıları', color: '#1E4A38', motif: 'deer' },
      [
        nature.flamingo,
        nature.heron,
        nature.owl,
        nature.deer,
        nature.turtle,
        nature.fox,
        nature.dolphin,
        nature.seahorse,
      ],
    ),
  },
  {
    categorySlug: 'albums',
    title: { en: 'Heritage album', tr: 'Kültür mirası albümü' },
    description: {
      en: 'From Troy to Galata in eight stamps. A numbered edition of 500.',
      tr: 'Sekiz pulla Troya’dan Galata’ya. 500 adetlik numaralı baskı.',
    },
    price: '1180.00',
    stock: 1,
    gallery: drawAlbumGallery(
      {
        title: 'Kültür Mirası',
        subtitle: 'Troya’dan Galata’ya',
        color: '#1B2F5C',
        motif: 'greek-temple',
      },
      [
        heritage.troy,
        heritage.side,
        heritage.galata,
        heritage.maidensTower,
        heritage.cappadocia,
        heritage.clockTower,
        heritage.ararat,
        heritage.windmills,
      ],
    ),
  },
  {
    categorySlug: 'albums',
    title: { en: 'Young collector’s album', tr: 'Genç koleksiyoncu albümü' },
    description: {
      en: 'A first stock book, with eight stamps to start a collection.',
      tr: 'Koleksiyona başlamak için sekiz pulla birlikte ilk pul defteri.',
    },
    price: '420.00',
    stock: 60,
    gallery: drawAlbumGallery(
      {
        title: 'İlk Albümüm',
        subtitle: 'Genç Koleksiyoncu',
        color: '#0F6478',
        motif: 'air-balloon',
      },
      [
        nature.cat,
        heritage.easternExpress,
        heritage.gulet,
        nature.dove,
        heritage.tea,
        nature.olive,
        heritage.bosphorus,
        nature.grapes,
      ],
    ),
  },
];
