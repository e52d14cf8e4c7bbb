import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { findMemberByToken, type Member } from '../modules/auth/authTokens.ts';
import { findOperatorScopes, type OperatorScope } from '../modules/operatorKeys/keys.ts';
import { hashToken } from '../values/secrets.ts';
import { getIpLimit } from './ipLimits.ts';
import { ApiError, commonProblems } from './problems.ts';
import type { AppEnv } from './router.ts';

// Each exported function returns a route's `middleware` together with the `security` that
// documents it, so that the two cannot differ: `createRoute({ ...requireMember(), … })`.

function getBearerToken(c: Context): string {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError(commonProblems.unauthenticated);
  return token;
}

async function authenticateMember(c: Context, { dependencies }: AppEnv['Variables']) {
  const member = await findMemberByToken(dependencies, getBearerToken(c));
  if (!member) throw new ApiError(commonProblems.unauthenticated);
  c.header('Cache-Control', 'no-store');
  return member;
}

/** A key cannot be guessed; the limit bounds the queries that strangers can cause. */
async function authenticateOperator(c: Context<AppEnv>) {
  const { dependencies, clientIp } = c.var;
  const failureLimit = getIpLimit(dependencies.config, 'operatorKeyFailures');
  await dependencies.rateLimiter.consume(failureLimit, clientIp);
  const scopes = await findOperatorScopes(dependencies, getBearerToken(c));
  if (!scopes) throw new ApiError(commonProblems.unauthenticated);
  await dependencies.rateLimiter.refund(failureLimit, clientIp);
  return scopes;
}

/** Provides `c.var.member` and `c.var.tokenHash`. */
export function requireMember() {
  type Env = AppEnv & { Variables: { member: Member; tokenHash: string } };
  return {
    security: [{ memberToken: [] }],
    middleware: createMiddleware<Env>(async (c, next) => {
      c.set('member', await authenticateMember(c, c.var));
      c.set('tokenHash', hashToken(getBearerToken(c)));
      await next();
    }),
  };
}

/** Provides `c.var.member`, which is null for a guest. An invalid token is still a 401. */
export function allowMemberOrGuest() {
  type Env = AppEnv & { Variables: { member: Member | null } };
  const security: Record<string, string[]>[] = [{}, { memberToken: [] }];
  return {
    security,
    middleware: createMiddleware<Env>(async (c, next) => {
      c.set('member', c.req.header('Authorization') ? await authenticateMember(c, c.var) : null);
      await next();
    }),
  };
}

export function requireOperator(scope: OperatorScope) {
  return {
    security: [{ operatorKey: [scope] }],
    middleware: createMiddleware<AppEnv>(async (c, next) => {
      const scopes = await authenticateOperator(c);
      if (!scopes.includes(scope)) throw new ApiError(commonProblems.forbidden);
      await next();
    }),
  };
}
