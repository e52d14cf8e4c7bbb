import { createRoute, z } from '@hono/zod-openapi';
import { requireOperator } from '../../http/authentication.ts';
import { IdempotencyHeadersSchema, runIdempotently } from '../../http/idempotency.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { ServicePointIdSchema } from '../servicePoints/schemas.ts';
import { TrackingNoSchema } from '../tracking/schemas.ts';
import { announceParcel, depositParcel } from './intake.ts';
import { redeemPickup } from './redemption.ts';
import { AnnouncementSchema, ParcelStateSchema, RedemptionSchema } from './schemas.ts';

export const lockersOperatorRouter = createRouter();

const responses = {
  200: defineJsonResponse(ParcelStateSchema, 'The parcel after the request.'),
  ...problemResponses,
};

lockersOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/locker-parcels',
    summary: 'Announce a parcel that is on its way to a locker',
    ...requireOperator('lockers'),
    request: { body: defineJsonBody(AnnouncementSchema) },
    responses,
  }),
  async (c) => c.json(await announceParcel(c.var.dependencies, c.req.valid('json')), 200),
);

lockersOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/locker-parcels/{trackingNo}/deposit',
    summary: 'Report that a parcel is in its locker',
    ...requireOperator('lockers'),
    request: { params: z.object({ trackingNo: TrackingNoSchema }) },
    responses,
  }),
  async (c) =>
    c.json(await depositParcel(c.var.dependencies, c.req.valid('param').trackingNo), 200),
);

lockersOperatorRouter.openapi(
  createRoute({
    method: 'post',
    path: '/operator/lockers/{lockerId}/redemptions',
    summary: 'Redeem a pickup code or barcode',
    description:
      'Open the door of the returned parcel only on a 200. Without an answer, repeat the request with the same `Idempotency-Key`.',
    ...requireOperator('lockers'),
    request: {
      params: z.object({ lockerId: ServicePointIdSchema }),
      headers: IdempotencyHeadersSchema,
      body: defineJsonBody(RedemptionSchema),
    },
    responses,
  }),
  async (c) => {
    const { lockerId } = c.req.valid('param');
    const parcel = await redeemPickup(
      c.var.dependencies,
      lockerId,
      c.req.valid('json'),
      (collectParcel) => runIdempotently(c, collectParcel),
    );
    return c.json(parcel, 200);
  },
);
