import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { requireOperator } from '../../http/authentication.ts';
import { defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';
import { updateGauges } from './gauges.ts';

const HealthSchema = z.object({ status: z.literal('ok') });

export const operationsRouter = createRouter();

operationsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the process is running',
    responses: {
      200: defineJsonResponse(HealthSchema, 'The process is running.'),
      ...problemResponses,
    },
  }),
  (c) => c.json({ status: 'ok' } as const, 200),
);

operationsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/ready',
    summary: 'Check that the database answers',
    responses: {
      200: defineJsonResponse(HealthSchema, 'The database answers.'),
      ...problemResponses,
    },
  }),
  async (c) => {
    const { database, logger } = c.var.dependencies;
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      logger.warn({ error }, 'Readiness check failed');
      throw new ApiError(commonProblems.service_unavailable);
    }
    return c.json({ status: 'ok' } as const, 200);
  },
);

operationsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/operator/metrics',
    summary: 'Get the metrics of this instance',
    ...requireOperator('metrics'),
    responses: {
      200: {
        description: 'The Prometheus text format.',
        content: { 'text/plain': { schema: z.string() } },
      },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies } = c.var;
    const { registry } = dependencies.metrics;
    await updateGauges(dependencies);
    return c.text(await registry.metrics(), 200, { 'Content-Type': registry.contentType });
  },
);
