import { subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies.ts';
import { expireLockerParcelsJob } from '../../src/modules/lockers/expiry.ts';
import { announceParcel, depositParcel } from '../../src/modules/lockers/intake.ts';
import { readPickup } from '../../src/modules/lockers/pickup.ts';
import { redeemPickup } from '../../src/modules/lockers/redemption.ts';
import { lockerParcels } from '../../src/modules/lockers/tables.ts';
import { generateDigits } from '../../src/values/secrets.ts';
import type { OperatorClient } from '../operatorClient.ts';
import { MAIN_MEMBER } from '../seed/members.ts';
import {
  ALSANCAK_LOCKER_ID,
  KIZILAY_LOCKER_ID,
  MODA_LOCKER_ID,
} from '../servicePoints/samplePoints.ts';
import type { DevFeature } from './devFeature.ts';
import { lockerShipment } from './sampleShipments.ts';

const recipientEmail = MAIN_MEMBER.email;

/** How many hours ago each step happened. The last parcel has expired since. */
const sampleParcels = [
  { trackingNo: lockerShipment.trackingNo, lockerId: MODA_LOCKER_ID, announced: 9, deposited: 5 },
  { trackingNo: 'KP06193750428', lockerId: MODA_LOCKER_ID, announced: 2 },
  {
    trackingNo: 'KP07120458833',
    lockerId: KIZILAY_LOCKER_ID,
    announced: 130,
    deposited: 120,
    collected: 99,
  },
  { trackingNo: 'KP07009316572', lockerId: ALSANCAK_LOCKER_ID, announced: 420, deposited: 400 },
];

async function seedParcel(dependencies: Dependencies, sample: (typeof sampleParcels)[number]) {
  const { trackingNo, lockerId, announced, deposited, collected } = sample;
  const { database, clock, config } = dependencies;
  const rewindClock = (hourCount: number) => ({
    ...dependencies,
    clock: { now: () => subHours(clock.now(), hourCount) },
  });

  await announceParcel(rewindClock(announced), { trackingNo, lockerId, recipientEmail });
  if (deposited) await depositParcel(rewindClock(deposited), trackingNo);
  if (!collected) return;

  const [parcel] = await database
    .select()
    .from(lockerParcels)
    .where(eq(lockerParcels.trackingNo, trackingNo));
  const pickup =
    parcel && readPickup(config.appSecrets, parcel, rewindClock(collected).clock.now());
  if (!pickup) return;
  await redeemPickup(rewindClock(collected), lockerId, { pickupCode: pickup.pickupCode });
}

const simulatedTrackingNo = `KP07${generateDigits(9)}`;

/** Reads the code from the arrival mail, as its recipient would. */
async function redeemSimulatedParcel(callOperatorApi: OperatorClient) {
  const mails = await callOperatorApi<{ text: string }[]>('GET', `/dev/mail?to=${recipientEmail}`);
  const arrivalMail = mails.find(({ text }) => text.includes(simulatedTrackingNo));
  const pickupCode = arrivalMail?.text.match(/\b\d{6}\b/)?.[0];
  await callOperatorApi('POST', `/operator/lockers/${KIZILAY_LOCKER_ID}/redemptions`, {
    pickupCode,
  });
}

export const lockersFeature: DevFeature = {
  async seed(dependencies) {
    for (const sample of sampleParcels) await seedParcel(dependencies, sample);
    await expireLockerParcelsJob.run(dependencies);
  },

  /** Takes one new parcel from its announcement to its collection after each start. */
  async simulate(callOperatorApi, stepIndex) {
    const trackingNo = simulatedTrackingNo;
    if (stepIndex === 0) {
      const announcement = { trackingNo, lockerId: KIZILAY_LOCKER_ID, recipientEmail };
      await callOperatorApi('POST', '/operator/locker-parcels', announcement);
    }
    if (stepIndex === 5)
      await callOperatorApi('POST', `/operator/locker-parcels/${trackingNo}/deposit`);
    if (stepIndex === 14) await redeemSimulatedParcel(callOperatorApi);
  },
};
