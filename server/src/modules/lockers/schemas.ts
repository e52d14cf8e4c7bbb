import { z } from '@hono/zod-openapi';
import { EmailSchema } from '../../values/contact.ts';
import { ServicePointIdSchema, ServicePointSchema } from '../servicePoints/schemas.ts';
import { TrackingNoSchema } from '../tracking/schemas.ts';
import { lockerParcelStatusEnum } from './tables.ts';

const StatusSchema = z.enum(lockerParcelStatusEnum.enumValues).openapi('LockerParcelStatus');

export const LockerParcelSchema = z
  .object({
    trackingNo: z.string(),
    lockerId: z.string(),
    locker: ServicePointSchema,
    status: StatusSchema,
    pickupCode: z.string().nullable().describe('Only while `ready`.'),
    pickupBarcode: z.string().nullable().describe('Only while `ready`.'),
    readyAt: z.iso.datetime().nullable(),
    expiresAt: z.iso.datetime().nullable(),
    updatedAt: z.iso.datetime().describe('When it reached its status.'),
  })
  .openapi('LockerParcel');

export type LockerParcel = z.infer<typeof LockerParcelSchema>;

export const LockerParcelListSchema = z.object({ items: z.array(LockerParcelSchema) });

export const AnnouncementSchema = z.object({
  trackingNo: TrackingNoSchema,
  lockerId: ServicePointIdSchema,
  recipientEmail: EmailSchema,
});

export type Announcement = z.infer<typeof AnnouncementSchema>;

export const RedemptionSchema = z.union([
  z.strictObject({ pickupCode: z.string().max(64).describe('Typed on the keypad.') }),
  z.strictObject({ pickupBarcode: z.string().max(512).describe('Scanned, as QR or Code 128.') }),
]);

export type Redemption = z.infer<typeof RedemptionSchema>;

export const ParcelStateSchema = z.object({
  trackingNo: z.string(),
  status: StatusSchema,
  expiresAt: z.iso.datetime().nullable(),
});

export type ParcelState = z.infer<typeof ParcelStateSchema>;
