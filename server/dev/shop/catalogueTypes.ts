export interface SampleCategory {
  slug: string;
  parentSlug?: string;
  name: { en: string; tr: string };
}

export interface SampleProduct {
  categorySlug: string;
  title: { en: string; tr: string };
  description: { en: string; tr: string };
  price: string;
  stock: number;
  /** SVG documents; the first is the cover image. */
  gallery: string[];
}
