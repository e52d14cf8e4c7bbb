import { setTimeout as sleep } from 'node:timers/promises';
import { Hono } from 'hono';
import { z } from 'zod';
import { ApiError, commonProblems } from '../src/http/problems.ts';

const problemsByStatus = {
  401: commonProblems.unauthenticated,
  409: commonProblems.conflict,
  500: commonProblems.internal_error,
};

const FaultSchema = z.object({
  pathPrefix: z.string().startsWith('/'),
  statusCode: z.literal([401, 409, 500]).optional(),
  delayMs: z.int().min(0).max(120_000).default(0),
  requestCount: z.int().min(1).default(1),
});

/** Mount before the API: delays or fails the next requests whose path starts with a prefix. */
export function createFaultRouter(): Hono {
  let faults: z.infer<typeof FaultSchema>[] = [];
  const router = new Hono();

  router.post('/dev/faults', async (c) => {
    const result = FaultSchema.safeParse(await c.req.json().catch(() => undefined));
    if (!result.success) return c.text(z.prettifyError(result.error), 400);
    faults.push(result.data);
    return c.body(null, 204);
  });

  router.delete('/dev/faults', (c) => {
    faults = [];
    return c.body(null, 204);
  });

  router.use(async (c, next) => {
    const fault = faults.find(
      ({ pathPrefix, requestCount }) => requestCount > 0 && c.req.path.startsWith(pathPrefix),
    );
    if (!fault) return next();
    fault.requestCount -= 1;
    await sleep(fault.delayMs);
    if (!fault.statusCode) return next();
    throw new ApiError(problemsByStatus[fault.statusCode]);
  });

  return router;
}
