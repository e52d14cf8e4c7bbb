import { describe, expect, it } from 'vitest';
import {
  issueKeyCommand,
  listKeysCommand,
  revokeKeyCommand,
} from '../../src/modules/operatorKeys/commands.ts';
import { operatorKeys } from '../../src/modules/operatorKeys/tables.ts';
import { generateTrackingNo } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { dependencies } = server;

async function getIngestionStatus(token: string) {
  const body = { shipments: [{ trackingNo: generateTrackingNo() }] };
  return (await server.post('/operator/shipments', { token, body })).status;
}

describe('operator keys', () => {
  it('work once issued', async () => {
    const key = await issueKeyCommand.run(dependencies, 'scanners', 'tracking,lockers');

    expect(await getIngestionStatus(key)).toBe(200);
  });

  it('stop working once revoked', async () => {
    const key = await issueKeyCommand.run(dependencies, 'revoked', 'tracking');

    await revokeKeyCommand.run(dependencies, 'revoked');

    expect(await getIngestionStatus(key)).toBe(401);
  });

  it('are stored only as hashes', async () => {
    const key = await issueKeyCommand.run(dependencies, 'hashed', 'tracking');

    expect(JSON.stringify(await server.database.select().from(operatorKeys))).not.toContain(key);
  });

  it('are listed with their scopes', async () => {
    await issueKeyCommand.run(dependencies, 'listed', 'shop,metrics');

    expect(await listKeysCommand.run(dependencies)).toContain('listed\tshop,metrics');
  });

  it('cannot share a name', async () => {
    await issueKeyCommand.run(dependencies, 'taken', 'shop');

    await expect(issueKeyCommand.run(dependencies, 'taken', 'shop')).rejects.toThrow('exists');
  });

  it('cannot have an unknown scope', async () => {
    await expect(issueKeyCommand.run(dependencies, 'admin', 'all')).rejects.toThrow('"all"');
  });
});
