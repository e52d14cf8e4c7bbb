import type { SampleCategory } from './catalogueTypes.ts';

/** In display order, each parent before its children. */
export const sampleCategories: SampleCategory[] = [
  { slug: 'stamps', name: { en: 'Stamps', tr: 'Pullar' } },
  { slug: 'heritage', parentSlug: 'stamps', name: { en: 'Heritage', tr: 'Kültür mirası' } },
  { slug: 'birds', parentSlug: 'stamps', name: { en: 'Birds', tr: 'Kuşlar' } },
  { slug: 'wildlife', parentSlug: 'stamps', name: { en: 'Animals', tr: 'Hayvanlar' } },
  { slug: 'flora', parentSlug: 'stamps', name: { en: 'Plants', tr: 'Bitkiler' } },
  { slug: 'envelopes', name: { en: 'Envelopes', tr: 'Zarflar' } },
  { slug: 'journeys', parentSlug: 'envelopes', name: { en: 'Journeys', tr: 'Yolculuklar' } },
  {
    slug: 'commemorative',
    parentSlug: 'envelopes',
    name: { en: 'Special days', tr: 'Özel günler' },
  },
  { slug: 'cards', name: { en: 'Cards', tr: 'Kartlar' } },
  { slug: 'albums', name: { en: 'Albums', tr: 'Albümler' } },
];
