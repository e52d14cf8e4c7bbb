import { setTimeout as sleep } from 'node:timers/promises';
import type { FaultsInput } from '../dev/fakeBank/state.ts';
import type { Deployment } from './deployment.ts';
import type { Instance } from './instance.ts';
import type { Journal } from './journal.ts';
import { logProgress, waitUntil, type Random } from './support.ts';

const OUTAGE_MS = 1500;
/** Longer than the instances' bank timeout. */
const BANK_FAULT_MS = 3500;
const RECOVERY_MS = 1500;
const MAIL_TIMEOUT_MS = 120_000;

type FaultContext = Deployment & { journal: Journal; random: Random };

/** An order's mail has a unique subject, and is sent whatever has happened to the order since. */
function listStalledOrderMails({ stalledMails }: Instance) {
  return [...stalledMails].filter(({ subject }) => /order/i.test(subject));
}

/** Stalls SMTP, and returns the first instance that has a job waiting for it. */
async function stallMailJob({ mailbox, instances }: FaultContext): Promise<Instance> {
  const findInstance = () => instances.find((each) => listStalledOrderMails(each).length > 0);
  mailbox.isStalled = true;
  await waitUntil(() => findInstance() !== undefined, MAIL_TIMEOUT_MS);
  const instance = findInstance();
  if (!instance) throw new Error(`No instance sent an order mail within ${MAIL_TIMEOUT_MS} ms`);
  return instance;
}

async function killInstanceDuringJob(context: FaultContext) {
  const instance = await stallMailJob(context);
  logProgress(`Stalled SMTP; killing instance ${instance.name} during a job`);
  await instance.kill();
  const killTime = performance.now();
  for (const { subject } of listStalledOrderMails(instance)) {
    context.journal.interruptedMails.push({ subject, killTime });
  }
  context.mailbox.isStalled = false;
  await instance.restart();
}

async function restartDatabaseDuringJob(context: FaultContext) {
  await stallMailJob(context);
  logProgress('Stalled SMTP; restarting PostgreSQL while a job ends');
  await context.cluster.shutDown('fast');
  context.mailbox.isStalled = false;
  await sleep(OUTAGE_MS);
  await context.cluster.start();
}

async function crashDatabase({ cluster }: FaultContext) {
  logProgress('Crashing PostgreSQL');
  await cluster.shutDown('immediate');
  await sleep(OUTAGE_MS);
  await cluster.start();
}

function createBankFault(description: string, faults: FaultsInput) {
  return async ({ bank }: FaultContext) => {
    logProgress(description);
    bank.setFaults(faults);
    await sleep(BANK_FAULT_MS);
    bank.setFaults({});
  };
}

const FAULTS = [
  killInstanceDuringJob,
  restartDatabaseDuringJob,
  crashDatabase,
  createBankFault('Stalling the bank and dropping its callbacks', {
    api: 'stalled',
    callbackCount: 0,
  }),
  createBankFault('Dropping the replies to refunds and repeating callbacks', {
    api: 'stalled_after_refund',
    callbackCount: 3,
  }),
];

/** A round injects every fault once, in random order. */
export async function injectFaults(context: FaultContext, roundCount: number): Promise<void> {
  // A settled sale is refunded by a credit instead of a void.
  const settlementTimer = setInterval(context.bank.settleDay, 1000);
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    for (const injectFault of context.random.shuffleItems(FAULTS)) {
      await sleep(RECOVERY_MS + context.random.drawInteger(RECOVERY_MS));
      await injectFault(context);
    }
  }
  clearInterval(settlementTimer);
}
