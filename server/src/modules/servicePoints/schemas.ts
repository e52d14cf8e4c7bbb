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
