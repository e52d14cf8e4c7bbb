import { z } from '@hono/zod-openapi';
import { ProblemSchema } from '../../http/openApi.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { DateSchema } from '../../values/dates.ts';
import { CURRENCY, MoneySchema } from '../../values/money.ts';
import { createLineSchema } from '../../values/text.ts';
import {
  CountryCodeSchema,
  MAX_PLACE_NAME_LENGTH,
  ScopeSchema,
} from '../postalCodes/addressSchemas.ts';
import { getScope, getScopeMessage } from '../postalCodes/addressValidation.ts';
import { PARCEL_TYPES } from './pricing.ts';
import { pricedServiceEnum } from './tables.ts';

const MIN_WEIGHT_KG = 0.01;
const MAX_WEIGHT_KG = 30;
const MIN_DIMENSION_CM = 1;
const MAX_DIMENSION_CM = 150;

const DimensionSchema = z.number().min(MIN_DIMENSION_CM).max(MAX_DIMENSION_CM);

const ParcelTypeSchema = z.enum(PARCEL_TYPES).openapi('ParcelType');

export const ParcelSchema = z
  .object({
    type: ParcelTypeSchema,
    weightKg: z.number().min(MIN_WEIGHT_KG).max(MAX_WEIGHT_KG),
    lengthCm: DimensionSchema,
    widthCm: DimensionSchema,
    heightCm: DimensionSchema,
  })
  .openapi('Parcel');

export const FeeLocationSchema = z
  .object({
    country: CountryCodeSchema,
    province: createLineSchema(MAX_PLACE_NAME_LENGTH, 0)
      .optional()
      .describe('Required at both ends of a domestic shipment.'),
    district: createLineSchema(MAX_PLACE_NAME_LENGTH, 0)
      .optional()
      .describe('Does not affect the fee.'),
  })
  .openapi('FeeLocation');

export type FeeLocation = z.infer<typeof FeeLocationSchema>;

export const FeeQuerySchema = z
  .object({
    scope: ScopeSchema,
    origin: FeeLocationSchema,
    destination: FeeLocationSchema,
    ...ParcelSchema.shape,
    handoverDate: DateSchema.optional().describe('The delivery dates count from it, or today.'),
  })
  .superRefine(({ scope, destination }, context) => {
    if (getScope(destination.country) === scope) return;
    const path = ['destination', 'country'];
    context.addIssue({ code: 'custom', path, ...withMessage(getScopeMessage(scope)) });
  })
  .openapi('FeeQuery');

export const PriceSchema = z
  .object({ fee: MoneySchema, currency: z.literal(CURRENCY) })
  .openapi('Price');

export const FeeEstimateSchema = z
  .object({
    ...PriceSchema.shape,
    volumetricWeightKg: z.number(),
    chargeableWeightKg: z.number().describe('The greater of the actual and volumetric weights.'),
    etaDaysMin: z.int().describe('In business days.'),
    etaDaysMax: z.int(),
    etaDateMin: z.iso.date(),
    etaDateMax: z.iso.date(),
  })
  .openapi('FeeEstimate');

export const PricedServiceSchema = z.enum(pricedServiceEnum.enumValues).openapi('PricedService');

export const PriceChangedProblemSchema = ProblemSchema.extend({
  fee: MoneySchema.optional().describe('The current price, if `code` is `price_changed`.'),
}).openapi('PriceChangedProblem');
