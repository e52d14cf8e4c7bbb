import { z } from '@hono/zod-openapi';
import { PageQuerySchema } from '../../http/pagination.ts';
import { PhoneSchema } from '../../values/contact.ts';
import { DateSchema, InstantSchema } from '../../values/dates.ts';
import { MoneyInputSchema, MoneySchema } from '../../values/money.ts';
import { createLineSchema, createMultilineSchema } from '../../values/text.ts';
import { RefundSchema } from '../payments/schemas.ts';
import { AddressSchema } from '../postalCodes/addressSchemas.ts';
import { DEFAULT_DELIVERY_HOUR, FIRST_DELIVERY_HOUR, LAST_DELIVERY_HOUR } from './schedule.ts';
import {
  DELIVERY_FAILURE_REASONS,
  telegramFailureReasonEnum,
  telegramOccasionEnum,
  telegramStatusEnum,
} from './tables.ts';

const MAX_TEXT_LENGTH = 1000;
const MAX_SENDER_NAME_LENGTH = 100;
const MAX_TYPED_REFERENCE_LENGTH = 30;

export const TelegramTextSchema = createMultilineSchema(MAX_TEXT_LENGTH);

const OccasionSchema = z.enum(telegramOccasionEnum.enumValues).openapi('TelegramOccasion');
const StatusSchema = z.enum(telegramStatusEnum.enumValues).openapi('TelegramStatus');

export const DeliveryChoiceSchema = z
  .object({
    deliverOn: DateSchema,
    deliveryHour: z
      .union([z.int().min(FIRST_DELIVERY_HOUR).max(LAST_DELIVERY_HOUR), z.literal('asap')])
      .default(DEFAULT_DELIVERY_HOUR)
      .describe('An hour in Istanbul, or `asap` (today only) for one hour from now.'),
  })
  .openapi('TelegramDeliveryChoice');

export const DeliveryOptionsSchema = z
  .object({
    today: z.iso.date(),
    lastDate: z.iso.date(),
    hours: z.array(z.int()),
    hoursToday: z.array(z.int()).describe('The `hours` that are still ahead today.'),
    defaultHour: z.int(),
    asapDeliverAt: z.iso.datetime(),
  })
  .openapi('TelegramDeliveryOptions');

export const TelegramQuoteSchema = z
  .object({
    fee: MoneySchema,
    currency: z.string(),
    deliverAt: z.iso.datetime(),
    cancelDeadline: z.iso.datetime().nullable().describe('Null if it has already passed.'),
  })
  .openapi('TelegramQuote');

export const TelegramInputSchema = z
  .object({
    occasion: OccasionSchema,
    text: TelegramTextSchema,
    recipient: AddressSchema,
    senderName: createLineSchema(MAX_SENDER_NAME_LENGTH),
    senderPhone: PhoneSchema,
    ...DeliveryChoiceSchema.shape,
    confirmedFee: MoneyInputSchema.describe('The fee that the sender saw.'),
  })
  .openapi('TelegramInput');

export const GuestProofSchema = z
  .object({
    reference: createLineSchema(MAX_TYPED_REFERENCE_LENGTH),
    senderPhone: PhoneSchema,
  })
  .openapi('TelegramProof');

export const SenderRequestSchema = z.object({
  guestProof: GuestProofSchema.optional().describe('Required unless the member sent it.'),
});

const contentShape = {
  id: z.uuid(),
  reference: z.string(),
  status: StatusSchema,
  occasion: OccasionSchema,
  text: z.string(),
  recipient: AddressSchema,
  senderName: z.string(),
  senderPhone: z.string(),
  deliverOn: z.iso.date(),
  deliverAt: z.iso.datetime(),
};

export const TelegramSchema = z
  .object({
    ...contentShape,
    fee: MoneySchema,
    currency: z.string(),
    paymentRef: z.string().nullable(),
    failureReason: z.enum(telegramFailureReasonEnum.enumValues).nullable(),
    canCancel: z.boolean(),
    cancelDeadline: z.iso.datetime(),
    refund: z.union([RefundSchema, z.null()]),
    createdAt: z.iso.datetime(),
    paidAt: z.iso.datetime().nullable(),
    dispatchedAt: z.iso.datetime().nullable(),
    closedAt: z.iso.datetime().nullable(),
  })
  .openapi('Telegram');

export const OperatorTelegramSchema = z.object(contentShape).openapi('OperatorTelegram');

export const QueueQuerySchema = PageQuerySchema.extend({
  status: z.enum(['paid', 'in_delivery']).default('paid'),
  dueBy: InstantSchema.optional().describe(
    'The latest `deliverAt`. For `paid` it defaults to those that can no longer be cancelled.',
  ),
});

export const StatusReportSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.enum(['in_delivery', 'delivered']) }),
    z.object({ status: z.literal('failed'), reason: z.enum(DELIVERY_FAILURE_REASONS) }),
  ])
  .openapi('TelegramStatusReport');

export type Telegram = z.infer<typeof TelegramSchema>;
export type TelegramInput = z.infer<typeof TelegramInputSchema>;
export type TelegramQuote = z.infer<typeof TelegramQuoteSchema>;
export type GuestProof = z.infer<typeof GuestProofSchema>;
export type OperatorTelegram = z.infer<typeof OperatorTelegramSchema>;
export type QueueQuery = z.infer<typeof QueueQuerySchema>;
export type StatusReport = z.infer<typeof StatusReportSchema>;
