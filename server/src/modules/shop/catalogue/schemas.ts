import { z } from '@hono/zod-openapi';
import { PageQuerySchema } from '../../../http/pagination.ts';
import { MoneyInputSchema, MoneySchema } from '../../../values/money.ts';
import { createLineSchema, createMultilineSchema } from '../../../values/text.ts';
import { MAX_SORT_ORDER, MAX_STOCK } from '../limits.ts';

export const CategorySchema = z
  .object({ id: z.uuid(), name: z.string(), parentId: z.uuid().nullable() })
  .openapi('Category');

export const ProductSchema = z
  .object({
    id: z.uuid(),
    categoryId: z.uuid(),
    title: z.string(),
    description: z.string(),
    images: z.array(z.url()),
    thumbnailUrl: z.url().nullable(),
    price: MoneySchema.describe('Includes VAT.'),
    stock: z.int(),
    maxQty: z.int().describe('The largest quantity that a basket can hold.'),
  })
  .openapi('Product');

const ProductCursorSchema = z
  .string()
  .regex(/^\d{1,15}_[\da-f-]{36}$/)
  .transform((cursor) => {
    const [sortValue, id] = cursor.split('_');
    return { sortValue: Number(sortValue), id };
  })
  .pipe(z.object({ sortValue: z.int(), id: z.guid() }));

export const ProductQuerySchema = PageQuerySchema.extend({
  cursor: ProductCursorSchema.optional().describe('`nextCursor` of the previous page.'),
  categoryId: z.uuid().optional().describe('Includes the subcategories.'),
  query: createLineSchema(100, 0).optional().describe('Words of the title or the description.'),
  sort: z.enum(['newest', 'price_asc', 'price_desc']).default('newest'),
});

export const ImageParamsSchema = z.object({ id: z.uuid(), size: z.enum(['thumbnail', 'large']) });

function createLocalizedSchema(textSchema: z.ZodString) {
  return z.object({ en: textSchema, tr: textSchema });
}

export const CategoryInputSchema = z.strictObject({
  name: createLocalizedSchema(createLineSchema(60)),
  parentId: z.uuid().nullable().default(null).describe('A top-level category.'),
  sortOrder: z.int().min(-MAX_SORT_ORDER).max(MAX_SORT_ORDER).default(0),
});

export const CategoryUpdateSchema = CategoryInputSchema.omit({ parentId: true });

export const OperatorCategorySchema = CategoryInputSchema.extend({ id: z.uuid() }).openapi(
  'OperatorCategory',
);

export const ProductUpdateSchema = z.strictObject({
  categoryId: z.uuid(),
  title: createLocalizedSchema(createLineSchema(120)),
  description: createLocalizedSchema(createMultilineSchema(2000)),
  price: MoneyInputSchema.pipe(z.int().positive()),
  isListed: z.boolean().describe('An unlisted product is hidden and cannot be bought.'),
});

export const ProductInputSchema = ProductUpdateSchema.extend({
  stock: z.int().min(0).max(MAX_STOCK),
});

export const StockAdjustmentSchema = z.object({ change: z.int().min(-MAX_STOCK).max(MAX_STOCK) });

export const OperatorProductSchema = ProductInputSchema.extend({
  id: z.uuid(),
  price: MoneySchema,
  imageIds: z.array(z.uuid()),
}).openapi('OperatorProduct');

export type Product = z.infer<typeof ProductSchema>;
export type ProductQuery = z.infer<typeof ProductQuerySchema>;
export type ImageSize = z.infer<typeof ImageParamsSchema>['size'];
export type CategoryInput = z.infer<typeof CategoryInputSchema>;
export type CategoryUpdate = z.infer<typeof CategoryUpdateSchema>;
export type ProductInput = z.infer<typeof ProductInputSchema>;
export type ProductUpdate = z.infer<typeof ProductUpdateSchema>;
export type OperatorProduct = z.infer<typeof OperatorProductSchema>;
