import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Dependencies } from '../dependencies.ts';
import { parseLanguage } from '../i18n/language.ts';
import { getClientIp } from './ipLimits.ts';
import type { AppEnv } from './router.ts';

export function provideContext(dependencies: Dependencies) {
  return createMiddleware<AppEnv>((c, next) => {
    c.set('dependencies', dependencies);
    // A link to a page cannot set a header, so `?lang=` takes precedence.
    c.set('language', parseLanguage(c.req.query('lang') ?? c.req.header('Accept-Language')));
    c.set('clientIp', getClientIp(c.env.incoming, dependencies.config));
    return next();
  });
}

/** Logs and times by route pattern and not by URL, because paths and queries can hold tokens. */
export const recordRequest = createMiddleware<AppEnv>(async (c, next) => {
  const startTime = performance.now();
  await next();
  const durationMs = performance.now() - startTime;
  const { logger, metrics } = c.get('dependencies');
  const labels = { method: c.req.method, route: routePath(c), status: c.res.status };
  metrics.requestDuration.observe(labels, durationMs / 1000);
  logger.info(
    { requestId: c.get('requestId'), ...labels, durationMs: Math.round(durationMs) },
    'Request completed',
  );
});

export const setSecurityHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  // Product images are embedded by other origins, such as mail clients.
  crossOriginResourcePolicy: false,
  // Obsolete or without effect on these responses, and each header costs time on every request.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  removePoweredBy: false,
});
