import { eq } from 'drizzle-orm';
import {
  getFirstRow,
  type Database,
  type Queryable,
  type Transaction,
} from '../../../database/client.ts';
import { ApiError, commonProblems, createValidationError } from '../../../http/problems.ts';
import { MAX_CATEGORY_COUNT } from '../limits.ts';
import { shopProblems } from '../problems.ts';
import { categories, products } from '../tables.ts';
import type { CategoryInput, CategoryUpdate } from './schemas.ts';

export function listCategories(queryable: Queryable) {
  return queryable.select().from(categories).orderBy(categories.sortOrder, categories.id);
}

/** The lock keeps a category from being deleted while a row is being added to it. */
export async function lockCategory(transaction: Transaction, id: string) {
  const [category] = await transaction
    .select()
    .from(categories)
    .where(eq(categories.id, id))
    .for('update');
  return category;
}

export function createCategory(database: Database, input: CategoryInput) {
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(categories)) >= MAX_CATEGORY_COUNT) {
      throw new ApiError(shopProblems.too_many_categories, {
        parameters: { limit: MAX_CATEGORY_COUNT },
      });
    }
    if (input.parentId) {
      const parent = await lockCategory(transaction, input.parentId);
      if (!parent || parent.parentId) {
        throw createValidationError({
          parentId: { en: 'Choose a top-level category.', tr: 'Bir ana kategori seçin.' },
        });
      }
    }
    return transaction.insert(categories).values(input).returning().then(getFirstRow);
  });
}

export async function updateCategory(database: Database, id: string, update: CategoryUpdate) {
  const [category] = await database
    .update(categories)
    .set(update)
    .where(eq(categories.id, id))
    .returning();
  if (!category) throw new ApiError(commonProblems.not_found);
  return category;
}

export function deleteCategory(database: Database, id: string) {
  return database.transaction(async (transaction) => {
    if (!(await lockCategory(transaction, id))) throw new ApiError(commonProblems.not_found);
    const childCount = await transaction.$count(categories, eq(categories.parentId, id));
    const productCount = await transaction.$count(products, eq(products.categoryId, id));
    if (childCount + productCount > 0) throw new ApiError(shopProblems.category_not_empty);
    await transaction.delete(categories).where(eq(categories.id, id));
  });
}
