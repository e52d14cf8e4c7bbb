import { createRoute, z } from '@hono/zod-openapi';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { toIstanbulDate } from '../../values/dates.ts';
import { toPrice } from '../../values/money.ts';
import { loadHolidays } from './businessDays.ts';
import { getServicePrice } from './prices.ts';
import { quoteParcel, toFeeEstimate } from './quotes.ts';
import { FeeEstimateSchema, FeeQuerySchema, PricedServiceSchema, PriceSchema } from './schemas.ts';

export const feesRouter = createRouter();

feesRouter.openapi(
  createRoute({
    method: 'post',
    path: '/fees/estimate',
    summary: 'Estimate the fee and delivery time of a shipment',
    request: { body: defineJsonBody(FeeQuerySchema) },
    responses: { 200: defineJsonResponse(FeeEstimateSchema, 'The estimate.'), ...problemResponses },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    const { origin, destination, handoverDate, ...parcel } = c.req.valid('json');
    const quote = await quoteParcel(database, {
      origin,
      destination,
      parcel,
      handoverDate: handoverDate ?? toIstanbulDate(clock.now()),
    });
    return c.json(toFeeEstimate(quote), 200);
  },
);

feesRouter.openapi(
  createRoute({
    method: 'get',
    path: '/fees/prices/{service}',
    summary: 'Get the flat price of a service',
    request: { params: z.object({ service: PricedServiceSchema }) },
    responses: { 200: defineJsonResponse(PriceSchema, 'The current price.'), ...problemResponses },
  }),
  async (c) => {
    const { service } = c.req.valid('param');
    return c.json(toPrice(await getServicePrice(c.var.dependencies.database, service)), 200);
  },
);

feesRouter.openapi(
  createRoute({
    method: 'get',
    path: '/holidays',
    summary: 'List the public holidays, on which offices and branches close',
    responses: {
      200: defineJsonResponse(
        z.object({ dates: z.array(z.iso.date()) }),
        'From today on, in order.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, clock } = c.var.dependencies;
    return c.json({ dates: [...(await loadHolidays(database, toIstanbulDate(clock.now())))] }, 200);
  },
);
