import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { jsonResponse, problemResponses } from '../../http/openApi.ts';
import { ApiError, commonProblems } from '../../http/problems.ts';
import { createRouter } from '../../http/router.ts';

const HealthSchema = z.object({ status: z.literal('ok') });

export const operationsRouter = createRouter();

operationsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the process is running',
    responses: { 200: jsonResponse(HealthSchema, 'The process is running.'), ...problemResponses },
  }),
  (c) => c.json({ status: 'ok' } as const, 200),
);

operationsRouter.openapi(
  createRoute({
    method: 'get',
    path: '/ready',
    summary: 'Check that the database answers',
    responses: { 200: jsonResponse(HealthSchema, 'The database answers.'), ...problemResponses },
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
