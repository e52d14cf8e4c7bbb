import { parseArgs } from 'node:util';
import type { Stoppable } from '../src/lifecycle.ts';
import { startDeployment, type Deployment } from './deployment.ts';
import { injectFaults } from './faults.ts';
import type { Instance } from './instance.ts';
import { INVARIANTS } from './invariants.ts';
import { createJournal, type Journal } from './journal.ts';
import { expireTimers, openSocket, waitForBacklog } from './recovery.ts';
import { seedDatabase } from './seed.ts';
import { createRandom, logProgress } from './support.ts';
import { createActors, runWorkload } from './workload.ts';

const LONG_ROUND_COUNT = 4;

const { values: options } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, short: { type: 'boolean', default: false } },
});

function reportCheck(name: string, violations: string[]) {
  logProgress([`${violations.length === 0 ? 'PASS' : 'FAIL'} ${name}`, ...violations].join('\n  '));
  if (violations.length > 0) process.exitCode = 1;
}

function reportWorkload(journal: Journal) {
  logProgress(
    `${journal.requestCount} requests, ${journal.retryCount} retries, ` +
      `${journal.purchases.size} purchases, ${journal.refundReferences.size} cancellations, ` +
      `${journal.redemptionCounts.size} locker parcels`,
  );
}

function reportResumeTimes({ interruptedMails }: Journal, { mailbox }: Deployment) {
  const delaysSeconds = interruptedMails.map(({ subject, killTime }) => {
    const delivery = mailbox.deliveries.find((mail) => mail.subject === subject);
    return Math.round(((delivery?.time ?? Infinity) - killTime) / 1000);
  });
  logProgress(`The jobs of killed instances resumed after ${delaysSeconds.join(', ')} s`);
}

/** A leaked connection or a stuck worker makes the shutdown time out. */
async function checkShutdown(instance: Instance): Promise<string[]> {
  if (!instance.isRunning()) return [`instance ${instance.name} exited by itself`];
  const exitCode = await instance.terminate();
  return exitCode === 0 ? [] : [`instance ${instance.name} exited with code ${exitCode}`];
}

async function runScenario(resources: Stoppable[]) {
  const deployment = await startDeployment(resources);
  const { dependencies, instances } = deployment;
  const seedData = await seedDatabase(dependencies);
  const journal = createJournal();
  const actors = createActors(instances, seedData, journal, options.seed);
  const sockets = actors.flatMap((actor) => instances.map((each) => openSocket(actor, each)));
  resources.push(...sockets);

  logProgress(`Starting the workload with seed ${options.seed}`);
  const workloadController = new AbortController();
  const faultContext = { ...deployment, journal, random: createRandom(options.seed) };
  await Promise.all([
    runWorkload(actors, workloadController.signal),
    injectFaults(faultContext, options.short ? 1 : LONG_ROUND_COUNT).then(() =>
      workloadController.abort(),
    ),
  ]);
  reportWorkload(journal);

  if (options.short) await expireTimers(dependencies.database);
  reportCheck('Payments, refunds and jobs finish', await waitForBacklog(dependencies.database));
  if (!options.short) reportResumeTimes(journal, deployment);

  for (const [name, findViolations] of Object.entries(INVARIANTS)) {
    reportCheck(name, await findViolations({ ...deployment, ...seedData, journal }));
  }
  const socketViolations = await Promise.all(sockets.map((socket) => socket.checkDelivery()));
  reportCheck('Sockets deliver updates again', socketViolations.flat());
  const shutdownViolations = await Promise.all(instances.map(checkShutdown));
  reportCheck('Both instances survive and stop cleanly', shutdownViolations.flat());
}

const resources: Stoppable[] = [];
const interruption = new Promise((_, reject) => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, reject);
});
try {
  await Promise.race([runScenario(resources), interruption]);
} catch (error) {
  console.error(error);
  process.exitCode = 1;
}
for (const resource of resources.toReversed()) await resource.stop();
// After a failure, actors may still be retrying.
process.exit();
