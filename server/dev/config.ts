import { networkInterfaces } from 'node:os';
import type { Config } from '../src/config.ts';
import { createFakeBankConfig } from './fakeBank/state.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/turna_dev';

/** A phone on the same network reaches links and images at this address. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return lanAddress?.address ?? 'localhost';
}

export function createDevConfig(overrides: Partial<Config> = {}): Config {
  const port = Number(process.env.PORT ?? 4000);
  const publicUrl = process.env.PUBLIC_URL ?? `http://${findLanAddress()}:${port}`;
  return {
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    databasePoolSize: 10,
    host: '0.0.0.0',
    port,
    publicUrl,
    trustedProxyCount: Number(process.env.TRUSTED_PROXY_COUNT ?? 0),
    requestsPerMinutePerIp: 100_000,
    logLevel: 'info',
    // Too short for `parseConfig`, so production cannot start with it.
    appSecrets: ['dev-secret'],
    smtpUrl: 'smtp://127.0.0.1:2525',
    mailFrom: 'Turna <no-reply@turna.example>',
    operator: {
      name: 'Turna Posta A.Ş.',
      address: 'Örnek Cad. No: 1, 06050 Altındağ, Ankara',
      email: 'destek@turna.example',
      phone: '+90 312 000 00 00',
    },
    bank: createFakeBankConfig(`http://127.0.0.1:${port}/dev/bank`, `${publicUrl}/dev/bank`),
    ...overrides,
  };
}
