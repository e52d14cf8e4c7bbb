import { z } from '@hono/zod-openapi';
import { InstantSchema } from '../../values/dates.ts';
import { createLineSchema } from '../../values/text.ts';
import { ShipmentSchema, ShipmentStatusSchema, TrackingNoSchema } from '../tracking/schemas.ts';

export const MAX_ARCHIVE_SIZE = 100;
export const MAX_LABEL_LENGTH = 60;

const LabelSchema = createLineSchema(MAX_LABEL_LENGTH, 0)
  .nullable()
  .describe('Empty text or null means no label.');

export const ArchiveEntrySchema = z
  .object({
    id: z.uuid(),
    trackingNo: z.string(),
    label: z.string().nullable(),
    addedAt: z.iso.datetime(),
    lastStatus: ShipmentStatusSchema,
    shipment: ShipmentSchema,
  })
  .openapi('ArchiveEntry');

export type ArchiveEntry = z.infer<typeof ArchiveEntrySchema>;

export const ArchiveSchema = z.object({
  items: z.array(ArchiveEntrySchema).max(MAX_ARCHIVE_SIZE).describe('Newest first.'),
});

export const NewArchiveEntrySchema = z.object({
  trackingNo: TrackingNoSchema,
  label: LabelSchema.optional(),
  addedAt: InstantSchema.optional().describe('Restores a removed entry to its earlier position.'),
});

export const ArchiveEntryChangeSchema = z.object({ label: LabelSchema });
