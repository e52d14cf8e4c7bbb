import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { hashPassword } from '../../src/modules/auth/passwordHashing.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { createShipment } from '../support/fixtures.ts';
import { createBuyer, createProductId } from '../support/shop.ts';
import { startTestServer } from '../support/testServer.ts';
import { PASSWORD } from './support.ts';

const server = await startTestServer();
await installSampleTariffs(server);

const deleteMemberData = vi.fn<() => Promise<void>>();
server.dependencies.modules = [{ deleteMemberData }, ...server.dependencies.modules];

function waitUntilQueryIsBlocked() {
  return vi.waitUntil(
    async () => {
      const { rowCount } = await server.database.execute(sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rowCount;
    },
    { timeout: 10_000 },
  );
}

async function createBuyerWithPassword() {
  const buyer = await createBuyer(server, [{ productId: await createProductId(server), qty: 1 }]);
  await server.database.execute(
    sql`update users set password_hash = ${await hashPassword(PASSWORD)} where id = ${buyer.id}`,
  );
  return buyer;
}

/** Starts `sendRequest` while the deletion holds the member's lock, and returns both statuses. */
async function raceWithDeletion(token: string, sendRequest: () => Promise<{ status: number }>) {
  let response: Promise<{ status: number }> | undefined;
  deleteMemberData.mockImplementationOnce(async () => {
    response = sendRequest();
    await waitUntilQueryIsBlocked();
  });
  const deletion = await server.delete('/me', { token, body: { password: PASSWORD } });
  return { deletionStatus: deletion.status, requestStatus: (await response)?.status };
}

const expectedStatuses = { deletionStatus: 204, requestStatus: 401 };

it('refuses a checkout that starts during the deletion', async () => {
  const { token, checkOut } = await createBuyerWithPassword();

  expect(await raceWithDeletion(token, checkOut)).toEqual(expectedStatuses);
});

it.each([
  ['/archive', { trackingNo: await createShipment(server) }],
  ['/saved-texts', { title: 'Bayram', body: 'İyi bayramlar.' }],
])('refuses a POST to %s that starts during the deletion', async (path, body) => {
  const { token } = await createBuyerWithPassword();

  const statuses = await raceWithDeletion(token, () => server.post(path, { token, body }));

  expect(statuses).toEqual(expectedStatuses);
});
