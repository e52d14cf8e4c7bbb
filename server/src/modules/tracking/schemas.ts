import { z } from '@hono/zod-openapi';
import { withMessage } from '../../i18n/validationMessages.ts';
import { shipmentStatusEnum } from './tables.ts';

export const MAX_TRACKING_BATCH_SIZE = 20;

const TRACKING_NO_PATTERN = /^[A-Z0-9]{10,20}$/;

export function isTrackingNo(text: string): boolean {
  return TRACKING_NO_PATTERN.test(text);
}

/** Uppercases, and removes spaces and invisible characters. */
export function normalizeTrackingNo(text: string): string {
  return text.replace(/[\s\p{Other}]/gu, '').toUpperCase();
}

export const TrackingNoSchema = z
  .string()
  .overwrite(normalizeTrackingNo)
  .refine(
    isTrackingNo,
    withMessage({
      en: 'A tracking number has 10 to 20 letters and digits.',
      tr: 'Takip numarası 10–20 harf ve rakamdan oluşur.',
    }),
  )
  .openapi({ pattern: TRACKING_NO_PATTERN.source, example: 'RR123456785TR' });

export const ShipmentStatusSchema = z.enum(shipmentStatusEnum.enumValues).openapi('ShipmentStatus');

const TrackingEventSchema = z
  .object({
    time: z.iso.datetime(),
    place: z.string(),
    code: z.string(),
    description: z.string(),
  })
  .openapi('TrackingEvent');

export const ShipmentSchema = z
  .object({
    trackingNo: z.string(),
    status: ShipmentStatusSchema,
    lastUpdate: z.iso.datetime(),
    origin: z.string().nullable().describe('A province, or a translated country name.'),
    destination: z.string().nullable().describe('A province, or a translated country name.'),
    estimatedDeliveryDate: z.iso.date().nullable(),
    events: z.array(TrackingEventSchema).describe('Newest first.'),
  })
  .openapi('Shipment');

export type Shipment = z.infer<typeof ShipmentSchema>;

export const TrackingRequestSchema = z.object({
  // Not `TrackingNoSchema`: a malformed number is "not found" and must not fail the batch.
  trackingNumbers: z
    .array(z.string().overwrite(normalizeTrackingNo))
    .min(1)
    .max(MAX_TRACKING_BATCH_SIZE),
});

export const TrackingResponseSchema = z.object({
  results: z.array(
    z.object({ trackingNo: z.string(), shipment: z.union([ShipmentSchema, z.null()]) }),
  ),
});
