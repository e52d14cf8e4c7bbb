import { once } from 'node:events';
import { findFreePort, spawnServer } from '../bench/support/processes.ts';
import { startMailServer, type ReceivedMail } from '../dev/mailServer.ts';
import type { Config } from '../src/config.ts';
import { waitUntil } from './support.ts';

export interface Mailbox {
  isStalled: boolean;
  deliveries: (ReceivedMail & { time: number })[];
}

export type Instance = Awaited<ReturnType<typeof startInstance>>;

/**
 * A process of the production build. It has an SMTP server of its own, so that `stalledMails`
 * shows which jobs this process is running.
 */
export async function startInstance(name: string, sharedConfig: Config, mailbox: Mailbox) {
  const stalledMails = new Set<ReceivedMail>();
  const mailServer = await startMailServer(async (mail) => {
    if (mailbox.isStalled) {
      stalledMails.add(mail);
      await waitUntil(() => !mailbox.isStalled, Infinity);
      stalledMails.delete(mail);
      throw new Error('The message was dropped after a stall');
    }
    mailbox.deliveries.push({ ...mail, time: performance.now() });
  });

  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = { ...sharedConfig, port, publicUrl: url, smtpUrl: mailServer.url };
  const spawnProcess = () => spawnServer(['dist/main.js'], config);
  let server = await spawnProcess();

  const isRunning = () => server.child.exitCode === null && server.child.signalCode === null;

  return {
    name,
    url,
    stalledMails,
    isRunning,
    async kill() {
      if (!isRunning()) throw new Error(`Instance ${name} has exited by itself`);
      server.child.kill('SIGKILL');
      await once(server.child, 'exit');
    },
    async restart() {
      server = await spawnProcess();
    },
    /** Sends SIGTERM and returns the exit code. */
    async terminate() {
      await server.stop();
      return server.child.exitCode;
    },
    async stop() {
      server.child.kill('SIGKILL');
      await mailServer.stop();
    },
  };
}
