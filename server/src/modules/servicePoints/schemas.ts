import { z } from '@hono/zod-openapi';
import { withMessage } from '../../i18n/validationMessages.ts';
import { OpeningHoursSchema } from './openingHours.ts';
import { servicePointTypeEnum } from './tables.ts';

export const ServicePointIdSchema = z
  .string()
  .refine(
    (id) => /^[A-Za-z0-9][\w-]{0,39}$/.test(id),
    withMessage({
      en: 'An id has 1 to 40 letters, digits, hyphens or underscores.',
      tr: 'Kimlik 1–40 harf, rakam, tire veya alt çizgiden oluşur.',
    }),
  )
  .openapi({ example: 'L-34-0001' });

export const ServicePointTypeSchema = z
  .enum(servicePointTypeEnum.enumValues)
  .openapi('ServicePointType');

export const ServicePointSchema = z
  .object({
    id: z.string(),
    type: ServicePointTypeSchema,
    name: z.string(),
    address: z.string().describe('The full address, on one line.'),
    lat: z.number(),
    lng: z.number(),
    hours: z.string().describe('`openingHours` as translated text.'),
    openingHours: OpeningHoursSchema,
  })
  .openapi('ServicePoint');

export type ServicePoint = z.infer<typeof ServicePointSchema>;

const DEFAULT_LIST_LENGTH = 30;
const MAX_LIST_LENGTH = 50;
export const MAX_MARKER_COUNT = 100;
const MAX_SEARCH_LENGTH = 80;

/** Unlike `z.coerce.number()`, refuses an empty parameter instead of reading it as 0. */
function createDegreesSchema(limit: number) {
  return z
    .string()
    .trim()
    .min(1)
    .pipe(z.coerce.number<string>().min(-limit).max(limit))
    .openapi({ type: 'number', minimum: -limit, maximum: limit });
}

const LatitudeSchema = createDegreesSchema(90);
const LongitudeSchema = createDegreesSchema(180);

const TypesSchema = z
  .string()
  .transform((types) => types.split(','))
  .pipe(z.array(ServicePointTypeSchema))
  .default(servicePointTypeEnum.enumValues)
  .openapi({ type: 'string', default: 'office,branch,atm,locker', example: 'branch,locker' });

export const NearestQuerySchema = z.object({
  lat: LatitudeSchema.default(39.92).describe('The origin; Ankara by default.'),
  lng: LongitudeSchema.default(32.85),
  types: TypesSchema,
  query: z.string().max(MAX_SEARCH_LENGTH).default('').describe('Words of the name or address.'),
  limit: z.coerce.number().int().min(1).max(MAX_LIST_LENGTH).default(DEFAULT_LIST_LENGTH),
});

export type NearestQuery = z.infer<typeof NearestQuerySchema>;

export const ViewportQuerySchema = z.object({
  west: LongitudeSchema,
  south: LatitudeSchema,
  east: LongitudeSchema,
  north: LatitudeSchema,
  zoom: z.coerce.number().int().min(0).max(22).describe('For 256-point Web Mercator tiles.'),
  types: TypesSchema,
});

export type ViewportQuery = z.infer<typeof ViewportQuerySchema>;

const ClusterSchema = z
  .object({
    id: z.int(),
    lat: z.number(),
    lng: z.number(),
    pointCount: z.int(),
    expansionZoom: z.int().describe('The zoom level at which the cluster splits.'),
  })
  .openapi('ServicePointCluster');

export const MarkersSchema = z.object({
  points: z.array(ServicePointSchema),
  clusters: z.array(ClusterSchema),
});

export type Markers = z.infer<typeof MarkersSchema>;
