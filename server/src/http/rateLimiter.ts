import { getTableName } from 'drizzle-orm';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.ts';
import type { Database } from '../database/client.ts';
import { hashWithSecrets } from '../values/secrets.ts';
import { ApiError, commonProblems } from './problems.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  /** `database` holds across instances and guards secrets; `memory` counts per instance. */
  store: 'database' | 'memory';
  maxCount: number;
  windowSeconds: number;
}

/** Call outside a transaction: the database store takes its own connection from the pool. */
export interface RateLimiter {
  /** Counts one attempt for `key`, and throws a 429 once `limit.maxCount` is exceeded. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Takes back one attempt, for limits that count only failures. */
  refund(limit: RateLimit, key: string): Promise<void>;
  reset(limit: RateLimit, key: string): Promise<void>;
}

export function createRateLimiter(database: Database, config: Config): RateLimiter {
  const counters = new Map<string, RateLimiterMemory | RateLimiterPostgres>();

  function createCounter({ name, store, maxCount, windowSeconds }: RateLimit) {
    const options = { keyPrefix: name, points: maxCount, duration: windowSeconds };
    if (store === 'memory') return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: database.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  function getCounter(limit: RateLimit) {
    const counter = counters.get(limit.name) ?? createCounter(limit);
    counters.set(limit.name, counter);
    return counter;
  }

  // Keys are e-mail addresses, phone numbers and IP addresses, so they are stored hashed.
  const toStoredKey = (limit: RateLimit, key: string) =>
    limit.store === 'database' ? hashWithSecrets(config.appSecrets, 'rateLimit', key)[0] : key;

  return {
    async consume(limit, key) {
      try {
        await getCounter(limit).consume(toStoredKey(limit, key));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ApiError(commonProblems.rate_limited, { retryAfterSeconds });
      }
    },
    async refund(limit, key) {
      await getCounter(limit).reward(toStoredKey(limit, key));
    },
    async reset(limit, key) {
      await getCounter(limit).delete(toStoredKey(limit, key));
    },
  };
}
