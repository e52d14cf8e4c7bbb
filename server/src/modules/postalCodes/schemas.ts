import { z } from '@hono/zod-openapi';
import { withMessage } from '../../i18n/validationMessages.ts';
import { createLineSchema } from '../../values/text.ts';
import { addressMessages, MAX_PLACE_NAME_LENGTH } from './addressSchemas.ts';
import { findProvince } from './provinces.ts';

// A trigram index cannot serve a shorter text.
export const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 60;

/** A province's name in any case, with or without Turkish letters, parsed to the province. */
export const ProvinceNameSchema = z.string().transform((name, context) => {
  const province = findProvince(name);
  if (province) return province;
  context.addIssue({ code: 'custom', ...withMessage(addressMessages.unknownProvince) });
  return z.NEVER;
});

const ProvinceSchema = z
  .object({
    code: z.string().openapi({ example: '34' }),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    districts: z.array(z.string()),
  })
  .openapi('Province');

export const ProvinceListSchema = z.object({ items: z.array(ProvinceSchema) });

export type ProvinceList = z.infer<typeof ProvinceListSchema>;

export const CountrySchema = z
  .object({
    code: z.string(),
    names: z.object({ en: z.string(), tr: z.string() }),
    requiresPostalCode: z.boolean(),
  })
  .openapi('Country');

const PostalCodeSchema = z
  .object({
    province: z.string(),
    district: z.string(),
    neighbourhood: z.string(),
    code: z.string().openapi({ example: '01040' }),
  })
  .openapi('PostalCode');

export type PostalCode = z.infer<typeof PostalCodeSchema>;

export const PostalCodeQuerySchema = z.object({
  province: ProvinceNameSchema.optional().describe('Required without `query`.'),
  district: createLineSchema(MAX_PLACE_NAME_LENGTH).optional(),
  query: createLineSchema(MAX_QUERY_LENGTH, MIN_QUERY_LENGTH)
    .optional()
    .describe('Words of a place name, or the first digits of a code. Searches every province.'),
});

export const PostalCodeListSchema = z.object({
  items: z.array(PostalCodeSchema),
  hasMore: z.boolean().describe('Whether a search has more matches than it returned.'),
});

export type PostalCodeList = z.infer<typeof PostalCodeListSchema>;
