import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { ApiError, commonProblems } from './problems.ts';
import type { AppEnv } from './router.ts';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** Must run before `limitBodySize`. */
export function setMaxBodySize(maxBytes: number) {
  return createMiddleware<AppEnv>((c, next) => {
    c.set('maxBodyBytes', maxBytes);
    return next();
  });
}

export const limitBodySize = createMiddleware<AppEnv>((c, next) => {
  const maxBytes = c.get('maxBodyBytes') ?? DEFAULT_MAX_BODY_BYTES;
  const refuseBody = () => {
    throw new ApiError(commonProblems.body_too_large, { parameters: { maxBytes } });
  };
  // Hono's middleware turns every body into a web stream, which only a chunked body needs.
  if (c.req.header('Transfer-Encoding')) {
    return bodyLimit({ maxSize: maxBytes, onError: refuseBody })(c, next);
  }
  return Number(c.req.header('Content-Length')) > maxBytes ? refuseBody() : next();
});
