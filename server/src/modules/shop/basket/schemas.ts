import { z } from '@hono/zod-openapi';
import { MoneySchema } from '../../../values/money.ts';
import { MAX_LINE_QTY } from '../limits.ts';

export const BasketLineParamsSchema = z.object({ productId: z.uuid().toLowerCase() });
export const QtyInputSchema = z.object({ qty: z.int().min(1).max(MAX_LINE_QTY) });
export const LineInputSchema = BasketLineParamsSchema.extend(QtyInputSchema.shape);

export const PricedLineSchema = z
  .object({
    productId: z.uuid(),
    title: z.string(),
    thumbnailUrl: z.url().nullable(),
    qty: z.int(),
    unitPrice: MoneySchema,
    total: MoneySchema,
  })
  .openapi('PricedLine');

const BasketLineSchema = PricedLineSchema.extend({
  maxQty: z.int().describe('What the member can buy now. A `qty` above it blocks checkout.'),
}).openapi('BasketLine');

export const BasketSchema = z
  .object({
    lines: z.array(BasketLineSchema),
    itemCount: z.int(),
    subtotal: MoneySchema,
    shipping: MoneySchema,
    total: MoneySchema.describe('Includes VAT.'),
    canCheckOut: z.boolean(),
  })
  .openapi('Basket');

export type LineInput = z.infer<typeof LineInputSchema>;
export type PricedLine = z.infer<typeof PricedLineSchema>;
export type Basket = z.infer<typeof BasketSchema>;
