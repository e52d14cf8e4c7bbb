import { z } from '@hono/zod-openapi';
import { languageEnum, legacySourceEnum, themeEnum } from './tables.ts';

export const UserSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string(),
    phone: z.string(),
    legacySource: z.enum(legacySourceEnum.enumValues),
    language: z.enum(languageEnum.enumValues),
    theme: z.enum(themeEnum.enumValues),
    emailVerified: z.boolean(),
    createdAt: z.iso.datetime(),
  })
  .openapi('User');

export type User = z.infer<typeof UserSchema>;
