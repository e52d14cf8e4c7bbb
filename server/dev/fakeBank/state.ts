import { z } from 'zod';
import type { Config } from '../../src/config.ts';
import type { Ledger } from './ledger.ts';

export const FAKE_BANK_CREDENTIALS = {
  clientId: '100000001',
  storeKey: 'dev-store-key',
  apiUsername: 'dev-api-user',
  apiPassword: 'dev-api-password',
};

/** `browserBaseUrl` is where the payer reaches the bank, if not at `baseUrl`. */
export function createFakeBankConfig(baseUrl: string, browserBaseUrl = baseUrl): Config['bank'] {
  return {
    ...FAKE_BANK_CREDENTIALS,
    pageUrl: `${browserBaseUrl}/fim/est3Dgate`,
    apiUrl: `${baseUrl}/fim/api`,
    timeoutMs: 8000,
  };
}

/** Omitted fields take their default, which is a bank without faults. */
export const FaultsSchema = z.strictObject({
  /** Callbacks sent per result: 0 drops the callback, 2 or more repeat it. */
  callbackCount: z.int().min(0).max(10).default(1),
  /** Added to the amount of each approved sale. */
  amountErrorKurus: z.int().default(0),
  /**
   * `unavailable` answers 503 and `stalled` never answers; neither runs the request.
   * `stalled_after_refund` runs a void or a credit and then never answers.
   */
  api: z.enum(['available', 'unavailable', 'stalled', 'stalled_after_refund']).default('available'),
  rejectsRefunds: z.boolean().default(false),
});

export type FaultsInput = z.input<typeof FaultsSchema>;

export interface BankState {
  ledger: Ledger;
  faults: z.output<typeof FaultsSchema>;
}
