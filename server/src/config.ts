import { z } from 'zod';
import type { AppSecrets } from './values/secrets.ts';

const SECURE_URL_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/;

/** Links carry tokens, and the bank's answer alone marks a payment paid: neither may lack TLS. */
const SecureUrlSchema = z.url().regex(SECURE_URL_PATTERN, 'expected https, or http on loopback');
const SecretSchema = z.string().min(32);
const RequiredTextSchema = z.string().min(1);

const EnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  HOST: RequiredTextSchema.default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: SecureUrlSchema,
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  REQUESTS_PER_MINUTE_PER_IP: z.coerce.number().int().min(1).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  APP_SECRET: SecretSchema,
  APP_SECRET_FALLBACKS: z
    .string()
    .default('')
    .transform((list) => list.split(/\s*,\s*/).filter(Boolean))
    .pipe(z.array(SecretSchema)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: RequiredTextSchema,
  OPERATOR_NAME: RequiredTextSchema,
  OPERATOR_ADDRESS: RequiredTextSchema,
  OPERATOR_EMAIL: z.email(),
  OPERATOR_PHONE: RequiredTextSchema,
  BANK_PAGE_URL: SecureUrlSchema,
  BANK_API_URL: SecureUrlSchema,
  BANK_CLIENT_ID: RequiredTextSchema,
  BANK_STORE_KEY: RequiredTextSchema,
  BANK_API_USERNAME: RequiredTextSchema,
  BANK_API_PASSWORD: RequiredTextSchema,
  BANK_TIMEOUT_MS: z.coerce.number().int().min(100).max(30_000).default(8000),
});

export type Config = ReturnType<typeof parseConfig>;

/** Validates the environment variables that `.env.example` documents. */
export function parseConfig(environment: NodeJS.ProcessEnv) {
  const result = EnvironmentSchema.safeParse(environment);
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${issue.path.join()} (${issue.message})`);
    throw new Error(`Invalid configuration: ${causes.join(', ')}`);
  }
  const variables = result.data;
  const appSecrets: AppSecrets = [variables.APP_SECRET, ...variables.APP_SECRET_FALLBACKS];
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/$/, ''),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    requestsPerMinutePerIp: variables.REQUESTS_PER_MINUTE_PER_IP,
    logLevel: variables.LOG_LEVEL,
    appSecrets,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    operator: {
      name: variables.OPERATOR_NAME,
      address: variables.OPERATOR_ADDRESS,
      email: variables.OPERATOR_EMAIL,
      phone: variables.OPERATOR_PHONE,
    },
    bank: {
      pageUrl: variables.BANK_PAGE_URL,
      apiUrl: variables.BANK_API_URL,
      clientId: variables.BANK_CLIENT_ID,
      storeKey: variables.BANK_STORE_KEY,
      apiUsername: variables.BANK_API_USERNAME,
      apiPassword: variables.BANK_API_PASSWORD,
      timeoutMs: variables.BANK_TIMEOUT_MS,
    },
  };
}
