import { randomUUID } from 'node:crypto';
import { addMinutes, subDays, subMinutes } from 'date-fns';
import { inArray } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import { getServicePrice } from '../../src/modules/fees/prices.ts';
import { telegrams } from '../../src/modules/telegrams/tables.ts';
import { addCalendarDays, toIstanbulDate, toIstanbulInstant } from '../../src/values/dates.ts';
import { ISTANBUL_ADDRESS, IZMIR_ADDRESS } from '../sampleAddresses.ts';
import { MAIN_MEMBER } from './members.ts';
import { seedPaidPayment } from './payments.ts';

type Sample = Omit<typeof telegrams.$inferInsert, 'senderName' | 'senderPhone' | 'feeKurus'>;

const wedding = {
  occasion: 'congratulation',
  recipient: { ...IZMIR_ADDRESS, name: 'Zeynep ve Can Öztürk' },
  text: 'Wishing you a lifetime of happiness together. We are so sorry we cannot be there to dance with you.',
} as const;
const birthday = {
  occasion: 'special_day',
  recipient: ISTANBUL_ADDRESS,
  text: 'İyi ki doğdun! Yeni yaşın sağlık, huzur ve bol kahkaha getirsin.',
} as const;
const dinner = {
  occasion: 'invitation',
  recipient: { ...ISTANBUL_ADDRESS, name: 'Demir Ailesi' },
  text: 'Cumartesi akşamı yeni evimizde sizi de aramızda görmekten mutluluk duyarız.',
} as const;
const recovery = {
  occasion: 'other',
  recipient: { ...IZMIR_ADDRESS, name: 'Nermin Aksoy' },
  text: 'Geçmiş olsun. Bir an önce sağlığınıza kavuşmanızı dileriz.',
} as const;

function listSamples(now: Date): Sample[] {
  const getDeliverAt = (dayOffset: number) =>
    toIstanbulInstant(addCalendarDays(toIstanbulDate(now), dayOffset), 17);
  const paidMinutesAgo = (minuteCount: number) => {
    const time = subMinutes(now, minuteCount);
    return { status: 'paid', createdAt: time, paidAt: time } as const;
  };
  const closedDaysAgo = (dayCount: number) => {
    const deliverAt = getDeliverAt(-dayCount);
    const paidAt = subDays(subMinutes(deliverAt, 337), 2);
    return {
      createdAt: paidAt,
      paidAt,
      deliverAt,
      dispatchedAt: subMinutes(deliverAt, 48),
      closedAt: addMinutes(deliverAt, 4),
    };
  };

  return [
    { reference: 'TG7K4M9XQ3AD', ...wedding, ...paidMinutesAgo(5), deliverAt: getDeliverAt(1) },
    {
      reference: 'TG3HW6PC9RNE',
      ...birthday,
      ...paidMinutesAgo(8),
      deliverAt: addMinutes(now, 60),
    },
    {
      reference: 'TG9FJ4TY7DKM',
      ...dinner,
      status: 'pending_payment',
      createdAt: subMinutes(now, 9),
      deliverAt: getDeliverAt(4),
    },
    {
      reference: 'TG6QA3NX4WHC',
      ...recovery,
      ...paidMinutesAgo(190),
      status: 'in_delivery',
      dispatchedAt: subMinutes(now, 12),
      deliverAt: addMinutes(now, 15),
    },
    { reference: 'TG4RD7EK6YPF', ...birthday, ...closedDaysAgo(3), status: 'delivered' },
    {
      reference: 'TG7CM9GW3JTA',
      ...dinner,
      ...closedDaysAgo(9),
      status: 'cancelled',
      dispatchedAt: null,
      closedAt: getDeliverAt(-10),
    },
    {
      reference: 'TG3XE6HN9QMR',
      ...recovery,
      ...closedDaysAgo(20),
      status: 'failed',
      failureReason: 'address_not_found',
    },
    {
      reference: 'TG9PT4AK7CGW',
      ...wedding,
      ...paidMinutesAgo(30),
      deliverAt: getDeliverAt(1),
      userId: null,
    },
  ];
}

/** Replaces the samples, so that their times are relative to each start. */
export async function seedTelegrams({ database, clock }: Dependencies): Promise<void> {
  const samples = listSamples(clock.now());
  const feeKurus = await getServicePrice(database, 'telegram');
  await database.delete(telegrams).where(
    inArray(
      telegrams.reference,
      samples.map(({ reference }) => reference),
    ),
  );

  for (const { userId = MAIN_MEMBER.id, ...sample } of samples) {
    const id = randomUUID();
    const isRefunded = sample.status === 'cancelled' || sample.status === 'failed';
    const payment =
      sample.paidAt &&
      (await seedPaidPayment(database, {
        purchaseKind: 'telegram',
        purchaseId: id,
        userId,
        amountKurus: feeKurus,
        paidAt: sample.paidAt,
        refundStatus: isRefunded ? 'completed' : undefined,
      }));
    const sender = { userId, senderName: MAIN_MEMBER.name, senderPhone: MAIN_MEMBER.phone };
    await database.insert(telegrams).values({ id, feeKurus, ...sender, ...sample, ...payment });
  }
}
