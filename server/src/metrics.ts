import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

export type Metrics = ReturnType<typeof createMetrics>;

/** The histogram is updated by each request, and the gauges by each scrape. */
export function createMetrics() {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  return {
    registry,
    requestDuration: new Histogram({
      name: 'turna_http_request_duration_seconds',
      help: 'Time to produce a response, by route template.',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    poolConnections: new Gauge({
      name: 'turna_database_pool_connections',
      help: 'Connections of this instance that are busy or idle, and requests waiting for one.',
      labelNames: ['state'],
      registers,
    }),
    jobs: new Gauge({
      name: 'turna_jobs',
      help: 'Jobs that are due, running, retrying or failed.',
      labelNames: ['state'],
      registers,
    }),
    jobDelay: new Gauge({
      name: 'turna_job_delay_seconds',
      help: 'How long the oldest due job has waited.',
      registers,
    }),
    pendingPayments: new Gauge({
      name: 'turna_pending_payments',
      help: 'Payments that have no result yet.',
      registers,
    }),
    openRefunds: new Gauge({
      name: 'turna_open_refunds',
      help: 'Refunds that are still owed: pending, or rejected by the bank.',
      labelNames: ['status'],
      registers,
    }),
  };
}
