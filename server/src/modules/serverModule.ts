import type { Transaction } from '../database/client.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Router } from '../http/router.ts';
import type { Job, RecurringJob } from '../jobs/job.ts';
import type { Member } from './auth/authTokens.ts';
import type { DeletionWarnings } from './auth/schemas.ts';
import type { PurchaseHandler } from './payments/purchaseHandler.ts';

export interface CliCommand {
  /** The name and arguments, such as `import-tariff <file>`. */
  usage: string;
  description: string;
  /** Returns the text to print. */
  run(dependencies: Dependencies, ...commandArguments: string[]): Promise<string>;
}

/** What a feature contributes to the server. */
export interface ServerModule {
  routers?: Router[];
  /** Raises the body size limit, in bytes, by Hono path pattern such as `/products/:id`. */
  bodyLimits?: Record<string, number>;
  jobs?: Job[];
  recurringJobs?: RecurringJob[];
  commands?: CliCommand[];
  /** For a module that sells something. */
  purchaseHandler?: PurchaseHandler;
  /** Runs after the migrations on every start, so it must be idempotent. */
  loadReferenceData?(dependencies: Dependencies): Promise<void>;
  /** Counts what the member would lose sight of by deleting the account. */
  countDeletionWarnings?(
    dependencies: Dependencies,
    member: Member,
  ): Promise<Partial<DeletionWarnings>>;
  /** Runs in the transaction that deletes an account, before the `users` row is deleted. */
  deleteMemberData?(
    dependencies: Dependencies,
    transaction: Transaction,
    userId: string,
  ): Promise<void>;
}
