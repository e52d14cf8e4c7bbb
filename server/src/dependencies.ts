import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createDatabase, type Database } from './database/client.ts';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import { createMetrics, type Metrics } from './metrics.ts';
import { serverModules } from './modules/index.ts';
import { createNestpayGateway } from './modules/payments/gateway/nestpayGateway.ts';
import type { PaymentGateway } from './modules/payments/gateway/paymentGateway.ts';
import type { ServerModule } from './modules/serverModule.ts';

export interface Clock {
  now(): Date;
}

export interface Dependencies {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  metrics: Metrics;
  paymentGateway: PaymentGateway;
  rateLimiter: RateLimiter;
  /** Passed in, because a module that imported the list of modules would import itself. */
  modules: ServerModule[];
}

/** Opens no connection: the pool and the mailer connect on first use. */
export function createDependencies(
  config: Config,
  logger = createLogger(config.logLevel),
): Dependencies {
  const database = createDatabase(config, logger);
  return {
    config,
    database,
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(config),
    metrics: createMetrics(),
    paymentGateway: createNestpayGateway(config.bank),
    rateLimiter: createRateLimiter(database, config),
    modules: serverModules,
  };
}
