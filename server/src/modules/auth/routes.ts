import { createRoute } from '@hono/zod-openapi';
import { createMiddleware } from 'hono/factory';
import { requireMember } from '../../http/authentication.ts';
import { defineJsonBody, defineJsonResponse, problemResponses } from '../../http/openApi.ts';
import { createRouter, type AppEnv } from '../../http/router.ts';
import { revokeAuthToken } from './authTokens.ts';
import { resendVerificationCode, verifyEmail } from './emailVerification.ts';
import { signInWithLegacyAccount } from './legacySignIn.ts';
import { requestPasswordReset } from './passwordReset.ts';
import {
  REGISTRATIONS_PER_IP,
  RESET_REQUESTS_PER_IP,
  SIGN_IN_FAILURES_PER_IP,
} from './rateLimits.ts';
import {
  CredentialsSchema,
  EmailVerificationSchema,
  LegacyCredentialsSchema,
  PasswordResetRequestSchema,
  RegistrationSchema,
  SessionSchema,
  UserSchema,
} from './schemas.ts';
import { registerMember, signIn } from './sessions.ts';

const limitSignInFailures = createMiddleware<AppEnv>(async (c, next) => {
  const { rateLimiter } = c.var.dependencies;
  await rateLimiter.consume(SIGN_IN_FAILURES_PER_IP, c.var.clientIp);
  await next();
  if (c.res.ok) await rateLimiter.refund(SIGN_IN_FAILURES_PER_IP, c.var.clientIp);
});

const sessionResponse = defineJsonResponse(SessionSchema, 'The member and a new bearer token.');

export const authRouter = createRouter();

authRouter.use('/auth/*', (c, next) => {
  c.header('Cache-Control', 'no-store');
  return next();
});

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create a member and mail a verification code',
    request: { body: defineJsonBody(RegistrationSchema) },
    responses: { 201: sessionResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, clientIp, language } = c.var;
    await dependencies.rateLimiter.consume(REGISTRATIONS_PER_IP, clientIp);
    return c.json(await registerMember(dependencies, c.req.valid('json'), language), 201);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an e-mail address and a password',
    middleware: limitSignInFailures,
    request: { body: defineJsonBody(CredentialsSchema) },
    responses: { 200: sessionResponse, ...problemResponses },
  }),
  async (c) => c.json(await signIn(c.var.dependencies, c.req.valid('json')), 200),
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/legacy',
    summary: 'Sign in with an account of the old telegram or philately app',
    middleware: limitSignInFailures,
    request: { body: defineJsonBody(LegacyCredentialsSchema) },
    responses: { 200: sessionResponse, ...problemResponses },
  }),
  async (c) => {
    const { dependencies, language } = c.var;
    return c.json(await signInWithLegacyAccount(dependencies, c.req.valid('json'), language), 200);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Revoke the request’s token',
    ...requireMember(),
    responses: { 204: { description: 'The token is revoked.' }, ...problemResponses },
  }),
  async (c) => {
    await revokeAuthToken(c.var.dependencies, c.var.tokenHash);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Mail a password reset link',
    request: { body: defineJsonBody(PasswordResetRequestSchema) },
    responses: {
      204: { description: 'The same for a known and an unknown address.' },
      ...problemResponses,
    },
  }),
  async (c) => {
    const { dependencies, clientIp } = c.var;
    await dependencies.rateLimiter.consume(RESET_REQUESTS_PER_IP, clientIp);
    await requestPasswordReset(dependencies, c.req.valid('json').email);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/email-verification',
    summary: 'Mail a new verification code, which replaces the previous one',
    ...requireMember(),
    responses: { 204: { description: 'The mail is queued.' }, ...problemResponses },
  }),
  async (c) => {
    await resendVerificationCode(c.var.dependencies, c.var.member);
    return c.body(null, 204);
  },
);

authRouter.openapi(
  createRoute({
    method: 'post',
    path: '/auth/email-verification/confirm',
    summary: 'Verify the member’s e-mail address',
    ...requireMember(),
    request: { body: defineJsonBody(EmailVerificationSchema) },
    responses: { 200: defineJsonResponse(UserSchema, 'The verified member.'), ...problemResponses },
  }),
  async (c) =>
    c.json(await verifyEmail(c.var.dependencies, c.var.member, c.req.valid('json').code), 200),
);
