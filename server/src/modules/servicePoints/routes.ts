import { createRoute, z } from '@hono/zod-openapi';
import { defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';
import { getCatalogue } from './catalogue.ts';
import {
  MarkersSchema,
  MAX_MARKER_COUNT,
  NearestQuerySchema,
  ServicePointIdSchema,
  ServicePointSchema,
  ViewportQuerySchema,
} from './schemas.ts';
import { findMarkers, findNearestPoints } from './search.ts';
import { findServicePoint, toServicePoint } from './servicePoints.ts';

export const servicePointsRouter = createRouter();

servicePointsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/service-points',
    summary: 'List the nearest service points',
    request: { query: NearestQuerySchema },
    responses: {
      200: defineJsonResponse(z.object({ items: z.array(ServicePointSchema) }), 'Nearest first.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const catalogue = await getCatalogue(c.var.dependencies.database);
    return c.json(
      { items: findNearestPoints(catalogue, c.req.valid('query'), c.var.language) },
      200,
    );
  },
);

servicePointsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/service-point-markers',
    summary: 'Get the points and clusters of a map viewport',
    request: { query: ViewportQuerySchema },
    responses: {
      200: defineJsonResponse(MarkersSchema, `At most ${MAX_MARKER_COUNT} markers in all.`),
      ...problemResponses,
    },
  }),
  async (c) => {
    const catalogue = await getCatalogue(c.var.dependencies.database);
    return c.json(findMarkers(catalogue, c.req.valid('query'), c.var.language), 200);
  },
);

servicePointsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/service-points/{id}',
    summary: 'Get a service point',
    request: { params: z.object({ id: ServicePointIdSchema }) },
    responses: {
      200: defineJsonResponse(ServicePointSchema, 'The point, even if it is no longer listed.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const row = await findServicePoint(c.var.dependencies.database, c.req.valid('param').id);
    if (!row) throw new ApiError(commonProblems.not_found);
    return c.json(toServicePoint(row, c.var.language), 200);
  },
);
