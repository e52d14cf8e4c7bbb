import { createRoute } from '@hono/zod-openapi';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter } from '../../http/router.ts';
import { trackShipments } from './lookup.ts';
import { TrackingRequestSchema, TrackingResponseSchema } from './schemas.ts';

export const trackingRouter = createRouter();

trackingRouter.openapi(
  createRoute({
    method: 'post',
    path: '/tracking',
    summary: 'Track shipments',
    request: { body: defineJsonBody(TrackingRequestSchema) },
    responses: {
      200: defineJsonResponse(
        TrackingResponseSchema,
        'One result per distinct number, in input order.',
      ),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    const { trackingNumbers } = c.req.valid('json');
    return c.json({ results: await trackShipments(dependencies, trackingNumbers, language) }, 200);
  },
);
