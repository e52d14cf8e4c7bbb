import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { secureHeaders } from 'hono/secure-headers';
import type { Dependencies } from '../dependencies.ts';
import { parseLanguage } from '../i18n/language.ts';
import type { RateLimit } from './rateLimiter.ts';
import type { AppEnv } from './router.ts';

// The operator's systems and the load balancer send their traffic from a few addresses.
const UNLIMITED_PATH_PATTERN = /^\/(operator\/|health$|ready$)/;

/** Each trusted proxy appends its peer to `X-Forwarded-For`; earlier entries can be forged. */
function getClientIp(c: Context<AppEnv>, trustedProxyCount: number): string {
  const peerAddress = c.env.incoming.socket.remoteAddress ?? '';
  if (trustedProxyCount === 0) return peerAddress;
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',');
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? peerAddress;
}

export function provideContext(dependencies: Dependencies) {
  return createMiddleware<AppEnv>((c, next) => {
    c.set('dependencies', dependencies);
    // A link to a page cannot set a header, so `?lang=` takes precedence.
    c.set('language', parseLanguage(c.req.query('lang') ?? c.req.header('Accept-Language')));
    c.set('clientIp', getClientIp(c, dependencies.config.trustedProxyCount));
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

export function limitRequestsPerIp(dependencies: Dependencies) {
  const limit: RateLimit = {
    name: 'requestsPerIp',
    store: 'memory',
    maxCount: dependencies.config.requestsPerMinutePerIp,
    windowSeconds: 60,
  };
  return createMiddleware<AppEnv>(async (c, next) => {
    if (!UNLIMITED_PATH_PATTERN.test(c.req.path)) {
      await dependencies.rateLimiter.consume(limit, c.get('clientIp'));
    }
    await next();
  });
}
