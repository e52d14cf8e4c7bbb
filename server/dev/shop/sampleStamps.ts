import { drawStampGallery } from './art/galleries.ts';
import * as heritage from './art/heritageScenes.ts';
import * as nature from './art/natureScenes.ts';
import type { SampleProduct } from './catalogueTypes.ts';

export const sampleStamps: SampleProduct[] = [
  {
    categorySlug: 'heritage',
    title: { en: 'Cappadocia balloons', tr: 'Kapadokya balonları' },
    description: {
      en: 'Balloons rise over the fairy chimneys of Göreme at dawn.',
      tr: 'Gün doğarken Göreme’nin peribacaları üzerinde yükselen balonlar.',
    },
    price: '85.00',
    stock: 120,
    gallery: drawStampGallery(heritage.cappadocia, 25, 'NEVŞEHİR'),
  },
  {
    categorySlug: 'birds',
    title: { en: 'Gediz flamingo', tr: 'Gediz flamingosu' },
    description: {
      en: 'Thousands of flamingos nest in the salt marshes of the Gediz Delta each spring.',
      tr: 'Her bahar binlerce flamingo Gediz Deltası’nın tuzlalarında yuva kurar.',
    },
    price: '120.00',
    stock: 3,
    gallery: drawStampGallery(nature.flamingo, 30, 'İZMİR'),
  },
  {
    categorySlug: 'flora',
    title: { en: 'Istanbul tulip', tr: 'İstanbul lalesi' },
    description: {
      en: 'The slender Ottoman tulip, in the cobalt, turquoise and coral red of İznik tiles.',
      tr: 'İznik çinilerinin kobalt, firuze ve mercan kırmızısıyla zarif Osmanlı lalesi.',
    },
    price: '95.00',
    stock: 240,
    gallery: drawStampGallery(nature.tulips, 25, 'İSTANBUL'),
  },
  {
    categorySlug: 'heritage',
    title: { en: 'Maiden’s Tower', tr: 'Kız Kulesi' },
    description: {
      en: 'The tower off Üsküdar at dusk, with the domes of the old city behind it.',
      tr: 'Gün batımında Üsküdar açıklarındaki kule ve ardında tarihî yarımadanın kubbeleri.',
    },
    price: '110.00',
    stock: 64,
    gallery: drawStampGallery(heritage.maidensTower, 35, 'İSTANBUL'),
  },
  {
    categorySlug: 'wildlife',
    title: { en: 'Loggerhead turtle', tr: 'Caretta caretta' },
    description: {
      en: 'A loggerhead returns to İztuzu beach, where she hatched, to lay her eggs.',
      tr: 'Yumurtlamak için doğduğu İztuzu kumsalına dönen bir deniz kaplumbağası.',
    },
    price: '90.00',
    stock: 85,
    gallery: drawStampGallery(nature.turtle, 30, 'MUĞLA'),
  },
  {
    categorySlug: 'birds',
    title: { en: 'Barn owl', tr: 'Peçeli baykuş' },
    description: {
      en: 'The silent hunter of Anatolian villages, under a full moon.',
      tr: 'Anadolu köylerinin sessiz avcısı, dolunayın altında.',
    },
    price: '140.00',
    stock: 0,
    gallery: drawStampGallery(nature.owl, 40, 'ANKARA'),
  },
  {
    categorySlug: 'heritage',
    title: { en: 'Galata Tower', tr: 'Galata Kulesi' },
    description: {
      en: 'The Genoese tower has watched over the roofs of Beyoğlu since 1348.',
      tr: 'Ceneviz kulesi 1348’den beri Beyoğlu’nun çatılarına bakıyor.',
    },
    price: '110.00',
    stock: 150,
    gallery: drawStampGallery(heritage.galata, 35, 'İSTANBUL'),
  },
  {
    categorySlug: 'wildlife',
    title: { en: 'Van cat', tr: 'Van kedisi' },
    description: {
      en: 'One blue eye and one amber: the swimming cat of Lake Van.',
      tr: 'Bir gözü mavi, bir gözü kehribar: Van Gölü’nün yüzmeyi seven kedisi.',
    },
    price: '75.00',
    stock: 5,
    gallery: drawStampGallery(nature.cat, 20, 'VAN'),
  },
  {
    categorySlug: 'flora',
    title: { en: 'Thracian sunflower', tr: 'Trakya ayçiçeği' },
    description: {
      en: 'In July the fields of Thrace turn gold from Edirne to the sea.',
      tr: 'Temmuzda Trakya’nın tarlaları Edirne’den denize kadar altın sarısına döner.',
    },
    price: '60.00',
    stock: 300,
    gallery: drawStampGallery(nature.sunflower, 20, 'TEKİRDAĞ'),
  },
  {
    categorySlug: 'heritage',
    title: { en: 'Horse of Troy', tr: 'Troya atı' },
    description: {
      en: 'The wooden horse before the walls, in the colours of ancient pottery.',
      tr: 'Surların önündeki tahta at, antik seramiklerin renkleriyle.',
    },
    price: '130.00',
    stock: 42,
    gallery: drawStampGallery(heritage.troy, 45, 'ÇANAKKALE'),
  },
  {
    categorySlug: 'birds',
    title: { en: 'Manyas heron', tr: 'Manyas balıkçılı' },
    description: {
      en: 'A grey heron waits among the reeds of Kuş Cenneti National Park.',
      tr: 'Kuş Cenneti Millî Parkı’nın sazlıklarında avını bekleyen gri balıkçıl.',
    },
    price: '80.00',
    stock: 96,
    gallery: drawStampGallery(nature.heron, 25, 'BALIKESİR'),
  },
  {
    categorySlug: 'wildlife',
    title: { en: 'Red deer', tr: 'Kızıl geyik' },
    description: {
      en: 'A stag at the edge of the fir forests of the Bolu mountains.',
      tr: 'Bolu dağlarının göknar ormanları kıyısında bir erkek geyik.',
    },
    price: '80.00',
    stock: 73,
    gallery: drawStampGallery(nature.deer, 25, 'BOLU'),
  },
  {
    categorySlug: 'wildlife',
    title: { en: 'Bosphorus dolphins', tr: 'Boğaz yunusları' },
    description: {
      en: 'Dolphins follow the spring shoals from the Marmara to the Black Sea.',
      tr: 'Baharda balık sürülerinin ardından Marmara’dan Karadeniz’e geçen yunuslar.',
    },
    price: '90.00',
    stock: 110,
    gallery: drawStampGallery(nature.dolphin, 30, 'İSTANBUL'),
  },
  {
    categorySlug: 'flora',
    title: { en: 'Ayvalık olive', tr: 'Ayvalık zeytini' },
    description: {
      en: 'A branch from the centuries-old groves of the northern Aegean.',
      tr: 'Kuzey Ege’nin asırlık zeytinliklerinden bir dal.',
    },
    price: '60.00',
    stock: 180,
    gallery: drawStampGallery(nature.olive, 20, 'AYVALIK'),
  },
  {
    categorySlug: 'heritage',
    title: { en: 'Temple of Apollo', tr: 'Apollon Tapınağı' },
    description: {
      en: 'The marble temple at Side, as sailors saw it in the second century.',
      tr: 'Side’nin mermer tapınağı, ikinci yüzyılda denizcilerin gördüğü hâliyle.',
    },
    price: '125.00',
    stock: 58,
    gallery: drawStampGallery(heritage.side, 45, 'ANTALYA'),
  },
];
