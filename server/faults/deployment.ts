import { randomBytes } from 'node:crypto';
import { createDevConfig } from '../dev/config.ts';
import { startFakeBank } from '../dev/fakeBank/fakeBank.ts';
import { createFakeBankConfig } from '../dev/fakeBank/state.ts';
import { createDependencies } from '../src/dependencies.ts';
import type { Stoppable } from '../src/lifecycle.ts';
import { startCluster } from './cluster.ts';
import { startInstance, type Mailbox } from './instance.ts';

const BANK_TIMEOUT_MS = 3000;

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

/** Two instances with a database, a bank and a mailbox. Adds all that it starts to `resources`. */
export async function startDeployment(resources: Stoppable[]) {
  async function addResource<Resource extends Stoppable>(starting: Promise<Resource>) {
    const resource = await starting;
    resources.push(resource);
    return resource;
  }

  const cluster = await addResource(startCluster());
  const bank = await addResource(startFakeBank());
  const mailbox: Mailbox = { isStalled: false, deliveries: [] };
  const config = createDevConfig({
    databaseUrl: cluster.url,
    host: '127.0.0.1',
    logLevel: 'silent',
    appSecrets: [randomBytes(32).toString('base64')],
    bank: { ...createFakeBankConfig(bank.url), timeoutMs: BANK_TIMEOUT_MS },
  });

  // They start together on an empty database, so both try to migrate it.
  const instances = await Promise.all(
    ['A', 'B'].map((name) => addResource(startInstance(name, config, mailbox))),
  );
  return { cluster, bank, mailbox, instances, dependencies: createDependencies(config) };
}
