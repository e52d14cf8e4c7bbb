import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/job.ts';
import { sendRefundJob } from '../../src/modules/payments/refundProcessing.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createOperatorKey } from '../support/fixtures.ts';
import { startPayment } from '../support/payments.ts';
import { createPaidOrder, createUnpaidOrder } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
await installSampleTariffs(server);
const token = await createOperatorKey(server, 'metrics', 'shop');

async function getMetricLines(): Promise<string[]> {
  return (await server.get('/operator/metrics', { token })).body.split('\n');
}

describe('GET /operator/metrics', () => {
  it('counts requests by route template', async () => {
    await server.get(`/products/${randomUUID()}`);
    await server.get(`/products/${randomUUID()}`);

    expect(await getMetricLines()).toContain(
      'turna_http_request_duration_seconds_count{method="GET",route="/products/:id",status="404"} 2',
    );
  });

  it('creates no series for an unknown path', async () => {
    await server.get('/unknown-path');

    expect((await getMetricLines()).join()).not.toContain('unknown-path');
  });

  it('counts due jobs and leaves out scheduled ones', async () => {
    const payload = { refundId: randomUUID() };
    await enqueueJob(server.database, sendRefundJob, payload);
    await enqueueJob(server.database, sendRefundJob, payload, { runAt: new Date('2999-01-01') });

    expect(await getMetricLines()).toContain('turna_jobs{state="due"} 1');
  });

  it('counts pending payments', async () => {
    await startPayment(server, (await createUnpaidOrder(server)).purchase);

    expect(await getMetricLines()).toContain('turna_pending_payments 1');
  });

  it('counts pending refunds', async () => {
    const { id } = await createPaidOrder(server);
    await server.post(`/operator/shop-orders/${id}/cancel`, { token, body: { restock: true } });

    expect(await getMetricLines()).toContain('turna_open_refunds{status="pending"} 1');
  });
});
