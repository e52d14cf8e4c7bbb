import { createRoute, z } from '@hono/zod-openapi';
import { sendEncodedJson } from '../../http/encodedJson.ts';
import { defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createValidationError } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';
import { validationMessages } from '../../i18n/validationMessages.ts';
import { COUNTRIES } from './countries.ts';
import { getDistrictCodeList, getProvinceCodeList, getProvinceList } from './directory.ts';
import {
  CountrySchema,
  PostalCodeListSchema,
  PostalCodeQuerySchema,
  ProvinceListSchema,
} from './schemas.ts';
import { MAX_SEARCH_RESULT_COUNT, searchPostalCodes } from './search.ts';

export const postalCodesRouter = createRouter();

postalCodesRouter.openapi(
  createRoute({
    method: 'get',
    path: '/provinces',
    summary: 'List the provinces with their centres and districts',
    responses: {
      200: defineJsonResponse(ProvinceListSchema, 'In Turkish alphabetical order.'),
      ...problemResponses,
    },
  }),
  async (c) => sendEncodedJson(c, await getProvinceList(c.var.dependencies.database)),
);

postalCodesRouter.openapi(
  createRoute({
    method: 'get',
    path: '/countries',
    summary: 'List the countries that an address can name',
    responses: {
      200: defineJsonResponse(z.object({ items: z.array(CountrySchema) }), 'In code order.'),
      ...problemResponses,
    },
  }),
  (c) => c.json({ items: COUNTRIES }, 200),
);

postalCodesRouter.openapi(
  createRoute({
    method: 'get',
    path: '/postal-codes',
    summary: 'List the postal codes of a province or district, or search all of them',
    request: { query: PostalCodeQuerySchema },
    responses: {
      200: defineJsonResponse(
        PostalCodeListSchema,
        `The whole province or district, or the first ${MAX_SEARCH_RESULT_COUNT} matches.`,
      ),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database } = c.var.dependencies;
    const { province, district, query } = c.req.valid('query');
    if (query && (province || district)) {
      throw createValidationError({ query: validationMessages.invalid });
    }
    if (query) return c.json(await searchPostalCodes(database, query), 200);
    if (!province) throw createValidationError({ province: validationMessages.required });
    if (!district) return sendEncodedJson(c, await getProvinceCodeList(database, province));
    return sendEncodedJson(c, await getDistrictCodeList(database, province, district));
  },
);
