import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../src/database/client.ts';
import { toProductColumns } from '../../src/modules/shop/catalogue/productEditing.ts';
import { categories, productImages, products } from '../../src/modules/shop/tables.ts';
import { parseMoney } from '../../src/values/money.ts';
import { getCachedRenditions } from './renditionCache.ts';
import { sampleCategories } from './sampleCategories.ts';
import { sampleProducts } from './sampleProducts.ts';

export async function seedCatalogue(transaction: Transaction) {
  const categoryIds = new Map(sampleCategories.map(({ slug }) => [slug, randomUUID()]));
  const getCategoryId = (slug: string) => {
    const id = categoryIds.get(slug);
    if (!id) throw new Error(`sampleCategories has no slug "${slug}"`);
    return id;
  };
  await transaction.insert(categories).values(
    sampleCategories.map(({ slug, parentSlug, name }, sortOrder) => ({
      id: getCategoryId(slug),
      parentId: parentSlug && getCategoryId(parentSlug),
      name,
      sortOrder,
    })),
  );

  const oldestFirst = sampleProducts.map((product) => ({ ...product, id: randomUUID() })).reverse();
  await transaction.insert(products).values(
    oldestFirst.map(({ id, stock, categorySlug, title, description, price }) => ({
      id,
      stock,
      ...toProductColumns({
        categoryId: getCategoryId(categorySlug),
        title,
        description,
        price: parseMoney(price),
        isListed: true,
      }),
    })),
  );

  const images = oldestFirst.flatMap(({ id, gallery }) =>
    gallery.map(async (svg) => ({ productId: id, ...(await getCachedRenditions(svg)) })),
  );
  await transaction.insert(productImages).values(await Promise.all(images));
}
