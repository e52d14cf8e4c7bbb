import { z } from '@hono/zod-openapi';
import bwipjs from 'bwip-js/node';
import { eq } from 'drizzle-orm';
import { defineJob } from '../../jobs/job.ts';
import { formatInstant } from '../../values/dates.ts';
import { users } from '../auth/tables.ts';
import { toServicePoint } from '../servicePoints/servicePoints.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import { readPickup } from './pickup.ts';
import { lockerParcels } from './tables.ts';

const texts = {
  en: {
    subject: {
      arrival: 'Your parcel is ready for pickup',
      reminder: 'One day left to collect your parcel',
    },
    instruction: 'Type this code on the locker, or hold the QR code up to its scanner.',
    qrCode: 'Pickup QR code',
    trackingNo: 'Tracking number',
    locker: 'Locker',
    address: 'Address',
    hours: 'Hours',
    deadline: 'Collect by',
    footnote:
      'Anyone who has this code can collect the parcel. After the deadline it goes back to the sender.',
  },
  tr: {
    subject: {
      arrival: 'Kargonuz teslim almaya hazır',
      reminder: 'Kargonuzu almak için son bir gün',
    },
    instruction: 'Bu kodu dolabın ekranına girin ya da karekodu okuyucuya gösterin.',
    qrCode: 'Teslim karekodu',
    trackingNo: 'Takip numarası',
    locker: 'Kargo dolabı',
    address: 'Adres',
    hours: 'Çalışma saatleri',
    deadline: 'Son teslim alma',
    footnote:
      'Bu kodu bilen herkes kargoyu teslim alabilir. Süre dolduğunda kargo göndericiye iade edilir.',
  },
};

function renderQrCode(text: string): Promise<Buffer> {
  return bwipjs.toBuffer({ bcid: 'qrcode', text, scale: 8, padding: 8, backgroundcolor: 'FFFFFF' });
}

/** Sends nothing for a parcel that can no longer be collected. */
export const sendPickupMailJob = defineJob(
  'sendPickupMail',
  z.object({ trackingNo: z.string(), kind: z.enum(['arrival', 'reminder']) }),
  async ({ database, clock, config, mailer }, { trackingNo, kind }) => {
    const [row] = await database
      .select({ parcel: lockerParcels, point: servicePoints, memberLanguage: users.language })
      .from(lockerParcels)
      .innerJoin(servicePoints, eq(servicePoints.id, lockerParcels.lockerId))
      .leftJoin(users, eq(users.email, lockerParcels.recipientEmail))
      .where(eq(lockerParcels.trackingNo, trackingNo));
    const pickup = row && readPickup(config.appSecret, row.parcel, clock.now());
    if (!pickup || !row.parcel.recipientEmail) return;

    const language = row.memberLanguage ?? 'tr';
    const text = texts[language];
    const locker = toServicePoint(row.point, language);
    await mailer.send({
      to: row.parcel.recipientEmail,
      language,
      subject: text.subject[kind],
      paragraphs: [text.instruction],
      code: pickup.pickupCode,
      image: { png: await renderQrCode(pickup.pickupBarcode), description: text.qrCode },
      details: [
        { label: text.trackingNo, value: trackingNo },
        { label: text.locker, value: locker.name },
        { label: text.address, value: locker.address },
        { label: text.hours, value: locker.hours },
        { label: text.deadline, value: formatInstant(pickup.expiresAt, language) },
      ],
      footnote: text.footnote,
    });
  },
);
