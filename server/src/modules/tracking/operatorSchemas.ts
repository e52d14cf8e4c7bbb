import { z } from '@hono/zod-openapi';
import { FieldErrorSchema } from '../../http/openApi.ts';
import { DateSchema, InstantSchema } from '../../values/dates.ts';
import { createLineSchema } from '../../values/text.ts';
import { TrackingNoSchema } from './schemas.ts';

const MAX_REPORT_COUNT = 1000;
const MAX_EVENTS_PER_REPORT = 50;

const LocationSchema = z.object({
  country: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .describe('ISO 3166-1 alpha-2.'),
  province: createLineSchema(50).optional(),
});

const EventReportSchema = z.object({
  time: InstantSchema,
  code: z.string().regex(/^[A-Z0-9_]{1,32}$/),
  place: createLineSchema(100),
  description: createLineSchema(200).optional().describe('Shown only for an unknown code.'),
});

export const ShipmentReportSchema = z.object({
  trackingNo: TrackingNoSchema,
  origin: LocationSchema.optional(),
  destination: LocationSchema.optional(),
  estimatedDeliveryDate: DateSchema.optional(),
  events: z.array(EventReportSchema).max(MAX_EVENTS_PER_REPORT).default([]),
});

/** Each item is parsed on its own, so that an invalid one does not fail the batch. */
const ParsedReportSchema = z
  .unknown()
  .transform((item) => {
    const result = ShipmentReportSchema.safeParse(item);
    return result.success ? { report: result.data } : { issues: result.error.issues };
  })
  .openapi({ type: 'object', allOf: [{ $ref: '#/components/schemas/ShipmentReport' }] });

export type ParsedReport = z.infer<typeof ParsedReportSchema>;

export const IngestionRequestSchema = z.object({
  shipments: z.array(ParsedReportSchema).min(1).max(MAX_REPORT_COUNT),
});

const IngestionResultSchema = z.object({
  outcome: z.enum(['recorded', 'unchanged', 'rejected']),
  errors: z.array(FieldErrorSchema).optional().describe('Why the item was rejected.'),
});

export type IngestionResult = z.infer<typeof IngestionResultSchema>;

export const IngestionResponseSchema = z.object({ results: z.array(IngestionResultSchema) });
