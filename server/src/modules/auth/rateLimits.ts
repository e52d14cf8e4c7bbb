import type { RateLimit } from '../../http/rateLimiter.ts';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;
const DAY_SECONDS = 24 * HOUR_SECONDS;

function defineLimit(name: string, maxCount: number, windowSeconds: number): RateLimit {
  return { name, store: 'database', maxCount, windowSeconds };
}

// The limits per IP address are generous, because mobile carriers share one among many customers.
export const PASSWORD_FAILURES_PER_ACCOUNT = defineLimit(
  'passwordFailuresPerAccount',
  10,
  QUARTER_HOUR_SECONDS,
);
export const SIGN_IN_FAILURES_PER_IP = defineLimit(
  'signInFailuresPerIp',
  200,
  QUARTER_HOUR_SECONDS,
);
export const REGISTRATIONS_PER_IP = defineLimit('registrationsPerIp', 100, HOUR_SECONDS);
export const RESET_REQUESTS_PER_EMAIL = defineLimit('resetRequestsPerEmail', 5, HOUR_SECONDS);
export const RESET_REQUESTS_PER_IP = defineLimit('resetRequestsPerIp', 100, HOUR_SECONDS);
export const VERIFICATION_CODES_PER_EMAIL = defineLimit(
  'verificationCodesPerEmail',
  5,
  DAY_SECONDS,
);
