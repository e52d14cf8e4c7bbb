import type { LocalizedText } from '../../src/i18n/language.ts';
import type { SampleProduct } from './catalogueTypes.ts';
import { sampleAlbums } from './sampleAlbums.ts';
import { sampleCards } from './sampleCards.ts';
import { sampleEnvelopes } from './sampleEnvelopes.ts';
import { sampleStamps } from './sampleStamps.ts';

const SPECIMEN_NOTE = {
  en: 'Specimen: not valid for postage.',
  tr: 'Örnektir, postada geçerli değildir.',
};

const PRODUCT_KINDS: { products: SampleProduct[]; format: LocalizedText }[] = [
  {
    products: sampleStamps,
    format: {
      en: 'Mint stamp, 39 × 51 mm. Offset printed on gummed paper, perforation 13¼.',
      tr: 'Damgasız pul, 39 × 51 mm. Zamklı kâğıda ofset baskı, 13¼ dantel.',
    },
  },
  {
    products: sampleEnvelopes,
    format: {
      en: 'First-day cover, 180 × 120 mm, with its stamp and the postmark of the day of issue.',
      tr: 'Pulu ve ilk gün damgasıyla birlikte 180 × 120 mm ilk gün zarfı.',
    },
  },
  {
    products: sampleCards,
    format: {
      en: 'Postcard, 120 × 152 mm, on 350 g matt board with a matching stamp.',
      tr: '350 g mat kartona basılı, kendi puluyla 120 × 152 mm posta kartı.',
    },
  },
  {
    products: sampleAlbums,
    format: {
      en: 'Hardback, 230 × 290 mm, with gold blocking and acid-free black pages.',
      tr: 'Altın yaldızlı sert kapak, 230 × 290 mm, asitsiz siyah sayfalar.',
    },
  },
];

/** Newest first, with each kind spread evenly so that the first page shows them all. */
export const sampleProducts: SampleProduct[] = PRODUCT_KINDS.flatMap(
  ({ products, format }, kindIndex) =>
    products.map((product, index) => {
      const describe = (language: keyof LocalizedText) =>
        `${product.description[language]}\n\n${format[language]} ${SPECIMEN_NOTE[language]}`;
      return {
        position: (index + kindIndex / PRODUCT_KINDS.length) / products.length,
        product: { ...product, description: { en: describe('en'), tr: describe('tr') } },
      };
    }),
)
  .sort((left, right) => left.position - right.position)
  .map(({ product }) => product);
