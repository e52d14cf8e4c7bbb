import { addHours, subDays, subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import { createConsignment, submitConsignment } from '../../src/modules/consignments/creation.ts';
import { expireConsignmentsJob } from '../../src/modules/consignments/expiry.ts';
import { getPickupOptions, quoteConsignment } from '../../src/modules/consignments/quotes.ts';
import type { ConsignmentInput } from '../../src/modules/consignments/schemas.ts';
import { consignments, type ConsignmentRow } from '../../src/modules/consignments/tables.ts';
import {
  acceptConsignment,
  cancelConsignment,
} from '../../src/modules/consignments/transitions.ts';
import {
  ANKARA_ADDRESS,
  BERLIN_ADDRESS,
  ISTANBUL_ADDRESS,
  IZMIR_ADDRESS,
} from '../sampleAddresses.ts';
import { MAIN_MEMBER } from './members.ts';
import { seedPaidPayment } from './payments.ts';

type Content = Omit<ConsignmentInput, 'kind' | 'sender' | 'pickupDate' | 'confirmedFee'>;

interface Sample extends Pick<ConsignmentRow, 'kind' | 'status'> {
  content: Content;
  ageDays: number;
}

const books: Content = {
  recipient: ISTANBUL_ADDRESS,
  type: 'parcel',
  weightKg: 2.4,
  dims: { lengthCm: 30, widthCm: 20, heightCm: 10 },
  contentDesc: 'Kitap',
};
const contract: Content = {
  recipient: IZMIR_ADDRESS,
  type: 'document',
  weightKg: 0.2,
  dims: { lengthCm: 32, widthCm: 23, heightCm: 1 },
  contentDesc: '',
};
const coffeeCups: Content = {
  ...books,
  recipient: BERLIN_ADDRESS,
  weightKg: 1.5,
  contentDesc: 'Ceramic coffee cups',
  declaredValue: 125_000,
};

const samples: Sample[] = [
  { kind: 'pre_acceptance', status: 'submitted', content: books, ageDays: 0 },
  { kind: 'order', status: 'submitted', content: coffeeCups, ageDays: 0 },
  { kind: 'order', status: 'draft', content: contract, ageDays: 0 },
  { kind: 'pre_acceptance', status: 'accepted', content: contract, ageDays: 1 },
  { kind: 'order', status: 'cancelled', content: books, ageDays: 12 },
  { kind: 'pre_acceptance', status: 'expired', content: coffeeCups, ageDays: 30 },
];

function createSample({ database }: Dependencies, { kind, status, content }: Sample, now: Date) {
  return database.transaction(async (transaction) => {
    const { dates } = await getPickupOptions(transaction, now);
    const pickupDate = kind === 'order' ? dates[1] : undefined;
    const input = { ...content, kind, sender: ANKARA_ADDRESS, pickupDate };
    const query = { ...input, origin: input.sender, destination: input.recipient };
    const { feeKurus } = await quoteConsignment(transaction, query, now);
    const row = await createConsignment(
      transaction,
      MAIN_MEMBER.id,
      { ...input, confirmedFee: feeKurus },
      now,
    );
    if (row.status !== 'draft' || status === 'draft') return row;

    const { paymentRef } = await seedPaidPayment(transaction, {
      purchaseKind: 'consignment',
      purchaseId: row.id,
      userId: MAIN_MEMBER.id,
      amountKurus: feeKurus,
      paidAt: now,
      refundStatus: status === 'cancelled' ? 'completed' : undefined,
    });
    return submitConsignment(transaction, row, { paymentRef, now });
  });
}

/** Takes each sample through the real transitions, at times in the past. Runs once per database. */
export async function seedConsignments(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await database.$count(consignments, eq(consignments.userId, MAIN_MEMBER.id))) > 0) return;

  for (const [index, sample] of samples.entries()) {
    const createdAt = subMinutes(subDays(clock.now(), sample.ageDays), (index + 1) * 17);
    const { id, reference } = await createSample(dependencies, sample, createdAt);
    const laterDependencies = { ...dependencies, clock: { now: () => addHours(createdAt, 3) } };
    if (sample.status === 'accepted')
      await acceptConsignment(laterDependencies, reference, 'Kızılay, Ankara');
    if (sample.status === 'cancelled')
      await cancelConsignment(laterDependencies, MAIN_MEMBER.id, id);
  }
  await expireConsignmentsJob.run(dependencies);
}
