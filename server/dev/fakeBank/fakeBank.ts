import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { z } from 'zod';
import { createHostedPage } from './hostedPage.ts';
import { createLedger } from './ledger.ts';
import { FaultsSchema, type BankState, type FaultsInput } from './state.ts';
import { createXmlApi } from './xmlApi.ts';

/** Lets a script in another process do what `startFakeBank` offers to a test. */
function createControlApi(state: BankState) {
  return new Hono()
    .get('/ledger', (c) =>
      c.json({
        netTotalKurus: state.ledger.getNetTotalKurus(),
        entries: state.ledger.listEntries(),
      }),
    )
    .post('/settle-day', (c) => {
      state.ledger.settleDay();
      return c.body(null, 204);
    })
    .put('/faults', async (c) => {
      const result = FaultsSchema.safeParse(await c.req.json());
      if (!result.success) return c.text(z.prettifyError(result.error), 400);
      state.faults = result.data;
      return c.json(state.faults);
    });
}

/** A bank that speaks the NestPay protocol, with its ledger in memory. */
export function createFakeBank() {
  const state: BankState = { ledger: createLedger(), faults: FaultsSchema.parse({}) };
  return {
    ...state.ledger,
    app: new Hono()
      .route('/fim', createHostedPage(state))
      .route('/fim', createXmlApi(state))
      .route('/control', createControlApi(state)),
    /** Replaces all faults; `setFaults({})` clears them. */
    setFaults(faults: FaultsInput) {
      state.faults = FaultsSchema.parse(faults);
    },
  };
}

/** Serves a new bank on loopback. Port 0 selects a free one. */
export async function startFakeBank(port = 0) {
  const bank = createFakeBank();
  const server = createServer(getRequestListener(bank.app.fetch));
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    ...bank,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
