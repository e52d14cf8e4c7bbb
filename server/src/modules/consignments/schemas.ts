import { z } from '@hono/zod-openapi';
import { PageQuerySchema } from '../../http/pagination.ts';
import type { LocalizedText } from '../../i18n/language.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { DateSchema } from '../../values/dates.ts';
import { MoneyInputSchema, MoneySchema } from '../../values/money.ts';
import { createLineSchema } from '../../values/text.ts';
import {
  FeeEstimateSchema,
  FeeLocationSchema,
  ParcelSchema,
  PriceSchema,
} from '../fees/schemas.ts';
import { RefundSchema } from '../payments/schemas.ts';
import { AddressSchema, ScopeSchema } from '../postalCodes/addressSchemas.ts';
import { getScope } from '../postalCodes/addressValidation.ts';
import { TrackingNoSchema } from '../tracking/schemas.ts';
import { consignmentMessages } from './problems.ts';
import { consignmentKindEnum, consignmentStatusEnum } from './tables.ts';

const MAX_CONTENT_LENGTH = 100;
const MAX_PLACE_LENGTH = 100;

const KindSchema = z.enum(consignmentKindEnum.enumValues).openapi('ConsignmentKind');
const StatusSchema = z.enum(consignmentStatusEnum.enumValues).openapi('ConsignmentStatus');

const { type, weightKg, ...dimensionsShape } = ParcelSchema.shape;
const parcelShape = { type, weightKg, dims: z.object(dimensionsShape) };

export const PickupOptionsSchema = z
  .object({ ...PriceSchema.shape, dates: z.array(z.iso.date()) })
  .openapi('PickupOptions');

export const QuoteQuerySchema = z
  .object({
    origin: FeeLocationSchema,
    destination: FeeLocationSchema,
    ...parcelShape,
    pickupDate: DateSchema.optional().describe('Adds the pickup fee of an order.'),
  })
  .openapi('ConsignmentQuoteQuery');

export const ConsignmentQuoteSchema = z
  .object({
    ...FeeEstimateSchema.shape,
    postageFee: MoneySchema,
    pickupFee: MoneySchema.nullable(),
  })
  .openapi('ConsignmentQuote');

export const ConsignmentInputSchema = z
  .object({
    kind: KindSchema,
    sender: AddressSchema,
    recipient: AddressSchema,
    ...parcelShape,
    contentDesc: createLineSchema(MAX_CONTENT_LENGTH, 0).default('').describe('Required abroad.'),
    declaredValue: MoneyInputSchema.optional().describe('In lira. Required abroad.'),
    hasNoProhibitedItems: z.boolean().optional().describe('Must be true abroad.'),
    pickupDate: DateSchema.optional().describe('Required for an order, and only for one.'),
    confirmedFee: MoneyInputSchema.describe('The total that the sender saw.'),
  })
  .superRefine((input, context) => {
    const addIssue = (field: keyof typeof input, message: LocalizedText) =>
      context.addIssue({ code: 'custom', path: [field], ...withMessage(message) });

    if (input.kind === 'order' && !input.pickupDate) {
      addIssue('pickupDate', consignmentMessages.pickupDateRequired);
    }
    if (input.kind === 'pre_acceptance' && input.pickupDate) {
      addIssue('pickupDate', consignmentMessages.pickupDateNotAllowed);
    }
    if (getScope(input.recipient.country) === 'domestic') return;
    if (!input.contentDesc) addIssue('contentDesc', consignmentMessages.contentRequired);
    if (!input.declaredValue) addIssue('declaredValue', consignmentMessages.declaredValueRequired);
    if (!input.hasNoProhibitedItems) {
      addIssue('hasNoProhibitedItems', consignmentMessages.confirmationRequired);
    }
  })
  .openapi('ConsignmentInput');

export const OperatorConsignmentSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    barcode: z.string().nullable().describe('The tracking number. Null until an order is paid.'),
    kind: KindSchema,
    scope: ScopeSchema,
    status: StatusSchema,
    sender: AddressSchema,
    recipient: AddressSchema,
    ...parcelShape,
    contentDesc: z.string(),
    declaredValue: MoneySchema.nullable(),
    ...PriceSchema.shape,
    paymentRef: z.string().nullable().describe('Null unless the fee was paid in the app.'),
    pickupDate: z.iso.date().nullable(),
    createdAt: z.iso.datetime(),
    submittedAt: z.iso.datetime().nullable(),
    expiresAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
  })
  .openapi('OperatorConsignment');

export const ConsignmentSchema = z
  .object({
    ...OperatorConsignmentSchema.shape,
    postageFee: MoneySchema,
    pickupFee: MoneySchema.nullable(),
    canCancel: z.boolean(),
    canPay: z.boolean(),
    refund: z.union([RefundSchema, z.null()]),
  })
  .openapi('Consignment');

export const CodeParamsSchema = z.object({
  code: TrackingNoSchema.describe('The barcode or the reference.'),
});

export const AcceptanceSchema = z.object({
  place: createLineSchema(MAX_PLACE_LENGTH).describe('Public: a branch or a district, no address.'),
});

export const PickupListQuerySchema = PageQuerySchema.extend({
  date: DateSchema.optional().describe('Defaults to today in Istanbul.'),
});

export type Consignment = z.infer<typeof ConsignmentSchema>;
export type ConsignmentInput = z.infer<typeof ConsignmentInputSchema>;
export type ConsignmentQuote = z.infer<typeof ConsignmentQuoteSchema>;
export type OperatorConsignment = z.infer<typeof OperatorConsignmentSchema>;
export type PickupListQuery = z.infer<typeof PickupListQuerySchema>;
export type QuoteQuery = z.infer<typeof QuoteQuerySchema>;
