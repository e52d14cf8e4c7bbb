import type { IncomingMessage } from 'node:http';
import { isIPv6 } from 'node:net';
import { createMiddleware } from 'hono/factory';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { Config } from '../config.ts';
import type { RateLimit } from './rateLimiter.ts';
import type { AppEnv } from './router.ts';

// The operator's systems and the load balancer send their traffic from a few addresses.
const UNLIMITED_PATH_PATTERN = /^\/(operator\/|health$|ready$)/;

/** One subscriber has a whole IPv6 /64. An address with a dot is IPv4, possibly mapped to IPv6. */
function toSubscriberAddress(address: string): string {
  if (address.includes('.') || !isIPv6(address)) return address;
  return expandIPv6(address).split(':', 4).join(':');
}

/** Each trusted proxy appends its peer to `X-Forwarded-For`; earlier entries can be forged. */
export function getClientIp({ headers, socket }: IncomingMessage, { trustedProxyCount }: Config) {
  const forwardedAddress =
    trustedProxyCount > 0
      ? headers['x-forwarded-for']?.toString().split(',').at(-trustedProxyCount)?.trim()
      : undefined;
  return toSubscriberAddress(forwardedAddress ?? socket.remoteAddress ?? '');
}

/** Each kind of traffic has its own counter, so that one cannot lock out another. */
export function getIpLimit(
  { requestsPerMinutePerIp }: Config,
  name: 'requests' | 'socketHandshakes' | 'operatorKeyFailures',
): RateLimit {
  return { name, store: 'memory', maxCount: requestsPerMinutePerIp, windowSeconds: 60 };
}

export const limitRequestsPerIp = createMiddleware<AppEnv>(async (c, next) => {
  if (!UNLIMITED_PATH_PATTERN.test(c.req.path)) {
    const { config, rateLimiter } = c.get('dependencies');
    await rateLimiter.consume(getIpLimit(config, 'requests'), c.get('clientIp'));
  }
  await next();
});
