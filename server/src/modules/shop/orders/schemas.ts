import { z } from '@hono/zod-openapi';
import { PageQuerySchema } from '../../../http/pagination.ts';
import { MoneyInputSchema, MoneySchema } from '../../../values/money.ts';
import { RefundSchema } from '../../payments/schemas.ts';
import { AddressSchema } from '../../postalCodes/addressSchemas.ts';
import { TrackingNoSchema } from '../../tracking/schemas.ts';
import { LineInputSchema, PricedLineSchema } from '../basket/schemas.ts';
import { MAX_BASKET_LINES } from '../limits.ts';
import { shopOrderStatusEnum } from '../tables.ts';

const ShopOrderStatusSchema = z.enum(shopOrderStatusEnum.enumValues).openapi('ShopOrderStatus');

export const CheckoutSchema = z.object({
  lines: z
    .array(LineInputSchema)
    .min(1)
    .max(MAX_BASKET_LINES)
    .describe('The basket as the buyer saw it.'),
  expectedTotal: MoneyInputSchema.describe('The total that the buyer confirmed.'),
  address: AddressSchema,
  termsAccepted: z.literal(true).describe('Consent to the distance-sales terms.'),
});

export const ShopOrderSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    status: ShopOrderStatusSchema,
    lines: z.array(PricedLineSchema),
    address: z.union([AddressSchema, z.null()]),
    subtotal: MoneySchema,
    shipping: MoneySchema,
    total: MoneySchema,
    paymentRef: z.string().nullable(),
    trackingNo: z.string().nullable(),
    refund: z.union([RefundSchema, z.null()]),
    createdAt: z.iso.datetime(),
    paidAt: z.iso.datetime().nullable(),
    shippedAt: z.iso.datetime().nullable(),
    deliveredAt: z.iso.datetime().nullable(),
    cancelledAt: z.iso.datetime().nullable(),
  })
  .openapi('ShopOrder');

export const OrderQueueQuerySchema = PageQuerySchema.extend({
  status: z.enum(shopOrderStatusEnum.enumValues).default('paid'),
});

export const ShippingReportSchema = z.object({ trackingNo: TrackingNoSchema });

export const CancellationSchema = z.object({
  restock: z.boolean().describe('Whether the units go back on sale: false if lost or damaged.'),
});

export type Checkout = z.infer<typeof CheckoutSchema>;
export type ShopOrder = z.infer<typeof ShopOrderSchema>;
export type OrderQueueQuery = z.infer<typeof OrderQueueQuerySchema>;
export type Cancellation = z.infer<typeof CancellationSchema>;
