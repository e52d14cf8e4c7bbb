import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';
import { createHostedPage } from './hostedPage.js';
import { createLedger } from './ledger.js';
import { FAKE_BANK_CREDENTIALS, FaultsSchema, type BankState, type FaultsInput } from './state.js';
import { createXmlApi } from './xmlApi.js';

/** Lets a script in another process do what `FakeBank` offers to a test. */
function createControlApi(state: BankState) {
  return new Hono()
    .get('/ledger', (context) =>
      context.json({
        netTotalKurus: state.ledger.getNetTotalKurus(),
        entries: state.ledger.listEntries(),
      }),
    )
    .post('/settle-day', (context) => {
      state.ledger.settleDay();
      return context.body(null, 204);
    })
    .put('/faults', async (context) => {
      const result = FaultsSchema.safeParse(await context.req.json());
      if (!result.success) return context.text(z.prettifyError(result.error), 400);
      state.faults = result.data;
      return context.json(state.faults);
    });
}

/** Starts a bank that speaks the NestPay protocol. Port 0 picks a free port. */
export async function startFakeBank({ port = 0, listenHost = '127.0.0.1' } = {}) {
  const state: BankState = { ledger: createLedger(), faults: FaultsSchema.parse({}) };
  const app = new Hono()
    .route('/fim', createHostedPage(state))
    .route('/fim', createXmlApi(state))
    .route('/control', createControlApi(state));

  const handleRequest = getRequestListener(app.fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(port, listenHost), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    ...state.ledger,
    url,
    settings: {
      ...FAKE_BANK_CREDENTIALS,
      hostedPageUrl: `${url}/fim/est3Dgate`,
      apiUrl: `${url}/fim/api`,
    },
    /** Replaces all faults; `setFaults({})` clears them. */
    setFaults(faults: FaultsInput) {
      state.faults = FaultsSchema.parse(faults);
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type FakeBank = Awaited<ReturnType<typeof startFakeBank>>;
