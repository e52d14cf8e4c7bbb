import { z } from '@hono/zod-openapi';
import bwipjs from 'bwip-js/node';
import { eq } from 'drizzle-orm';
import { createTranslator, type LocalizedText } from '../../i18n/language.ts';
import { defineJob } from '../../jobs/job.ts';
import { formatInstant } from '../../values/dates.ts';
import { users } from '../auth/tables.ts';
import { toServicePoint } from '../servicePoints/servicePoints.ts';
import { servicePoints } from '../servicePoints/tables.ts';
import { readPickup } from './pickup.ts';
import { lockerParcels } from './tables.ts';

const texts = {
  arrivalSubject: { en: 'Your parcel is ready for pickup', tr: 'Kargonuz teslim almaya hazır' },
  reminderSubject: {
    en: 'One day left to collect your parcel',
    tr: 'Kargonuzu almak için son bir gün',
  },
  instruction: {
    en: 'It’s in {name} locker. Type this code on the screen, or hold the QR code up to the scanner.',
    tr: 'Kargonuz {name} dolabında. Bu kodu dolabın ekranına girin ya da karekodu okutun.',
  },
  qrCode: { en: 'Pickup QR code', tr: 'Teslim karekodu' },
  deadline: { en: 'Collect by {time}', tr: 'Son teslim alma: {time}' },
  lockerName: { en: '{name} locker', tr: '{name} dolabı' },
  hours: { en: 'Opening hours', tr: 'Çalışma saatleri' },
  trackingNo: { en: 'Tracking number', tr: 'Takip numarası' },
  footnote: {
    en: 'Anyone who has this code can collect the parcel. After the deadline it goes back to the sender.',
    tr: 'Bu kodu bilen herkes kargoyu teslim alabilir. Süre dolduğunda kargo göndericiye iade edilir.',
  },
} satisfies Record<string, LocalizedText>;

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
    const pickup = row && readPickup(config.appSecrets, row.parcel, clock.now());
    if (!pickup || !row.parcel.recipientEmail) return;

    const language = row.memberLanguage ?? 'tr';
    const locker = toServicePoint(row.point, language);
    const time = formatInstant(pickup.expiresAt, language);
    const t = createTranslator(texts, language, { name: locker.name, time });
    await mailer.send({
      to: row.parcel.recipientEmail,
      language,
      subject: t(`${kind}Subject`),
      paragraphs: [t('instruction')],
      code: pickup.pickupCode,
      image: { png: await renderQrCode(pickup.pickupBarcode), description: t('qrCode') },
      notice: t('deadline'),
      details: [
        { label: t('lockerName'), value: locker.address },
        { label: t('hours'), value: locker.hours },
        { label: t('trackingNo'), value: trackingNo },
      ],
      footnote: t('footnote'),
    });
  },
);
