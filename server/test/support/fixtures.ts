import { randomUUID } from 'node:crypto';
import { getFirstRow } from '../../src/database/client.ts';
import { issueAuthToken } from '../../src/modules/auth/authTokens.ts';
import { users } from '../../src/modules/auth/tables.ts';
import { issueOperatorKey, type OperatorScope } from '../../src/modules/operatorKeys/keys.ts';
import { recordShipments, type ShipmentReport } from '../../src/modules/tracking/ingestion.ts';
import { generateDigits } from '../../src/values/secrets.ts';
import type { TestServer } from './testServer.ts';

/** A signed-in member with a verified, unique e-mail address and no password. */
export async function createMember(
  { database, clock }: TestServer,
  overrides: Partial<typeof users.$inferInsert> = {},
) {
  const member = await database
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      name: 'Ayşe Yılmaz',
      phone: '+905321234567',
      language: 'en',
      emailVerifiedAt: clock.now(),
      createdAt: clock.now(),
      ...overrides,
    })
    .returning()
    .then(getFirstRow);
  return { ...member, token: await issueAuthToken(database, member.id, clock.now()) };
}

export function createOperatorKey({ dependencies }: TestServer, ...scopes: OperatorScope[]) {
  return issueOperatorKey(dependencies, randomUUID(), scopes);
}

export function generateTrackingNo(): string {
  return `KP${generateDigits(11)}`;
}

/** Records a shipment, by default a new and accepted one, and returns its tracking number. */
export async function createShipment(
  { database, clock }: TestServer,
  overrides: Partial<ShipmentReport> = {},
) {
  const report: ShipmentReport = {
    trackingNo: generateTrackingNo(),
    events: [{ time: clock.now(), code: 'EMA', place: 'Ankara' }],
    ...overrides,
  };
  await database.transaction((transaction) => recordShipments(transaction, [report], clock.now()));
  return report.trackingNo;
}
