import { z } from '@hono/zod-openapi';
import { PhoneSchema } from '../../values/contact.ts';
import { CURRENCY, MoneySchema } from '../../values/money.ts';
import { paymentStatusEnum, purchaseKindEnum } from './tables.ts';

const PurchaseKindSchema = z.enum(purchaseKindEnum.enumValues).openapi('PurchaseKind');

export const PaymentTokenSchema = z.string().max(100);

export const RefundSchema = z
  .object({ reference: z.string(), status: z.enum(['pending', 'completed']) })
  .openapi('Refund');

export type RefundSummary = z.infer<typeof RefundSchema>;

export const PaymentRequestSchema = z
  .object({
    purchaseKind: PurchaseKindSchema,
    purchaseId: z.uuid().toLowerCase(),
    guestProof: z
      .object({ reference: z.string().min(1).max(40), senderPhone: PhoneSchema })
      .optional()
      .describe("Authorizes the payment of a telegram in place of a member's token."),
  })
  .openapi('PaymentRequest');

export type PaymentRequest = z.infer<typeof PaymentRequestSchema>;
export type GuestProof = NonNullable<PaymentRequest['guestProof']>;

export const PaymentSessionSchema = z
  .object({
    id: z.uuid(),
    token: z.string().describe("Reads this payment's status, as `X-Payment-Token`."),
    pageUrl: z.url().describe('Open it in the system browser.'),
    amount: MoneySchema,
    expiresAt: z.iso.datetime(),
  })
  .openapi('PaymentSession');

export const PaymentSchema = z
  .object({
    id: z.uuid(),
    purchaseKind: PurchaseKindSchema,
    purchaseId: z.uuid(),
    amount: MoneySchema,
    currency: z.literal(CURRENCY),
    status: z.enum(paymentStatusEnum.enumValues),
    canRetry: z
      .boolean()
      .describe('The purchase is still payable, and the bank holds no charge for this attempt.'),
    refund: z.union([RefundSchema, z.null()]),
    expiresAt: z.iso.datetime(),
  })
  .openapi('Payment');

export const RejectedRefundSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    amount: MoneySchema,
    errorCode: z.string().nullable(),
    bankOrderId: z.uuid(),
    purchaseKind: PurchaseKindSchema,
    purchaseId: z.uuid(),
    createdAt: z.iso.datetime(),
  })
  .openapi('RejectedRefund');
