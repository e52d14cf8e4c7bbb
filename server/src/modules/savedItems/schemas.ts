import { z } from '@hono/zod-openapi';
import { createLineSchema } from '../../values/text.ts';
import { AddressSchema } from '../postalCodes/addressSchemas.ts';
import { TelegramTextSchema } from '../telegrams/schemas.ts';

/** Per member and kind. The app keeps both lists whole for offline use. */
export const MAX_SAVED_ITEM_COUNT = 100;
const MAX_TITLE_LENGTH = 60;

export const SavedTextInputSchema = z
  .object({ title: createLineSchema(MAX_TITLE_LENGTH), body: TelegramTextSchema })
  .openapi('SavedTextInput');

export const SavedTextSchema = z
  .object({ id: z.uuid(), title: z.string(), body: z.string() })
  .openapi('SavedText');

export const SavedRecipientInputSchema = z
  .object({ address: AddressSchema })
  .openapi('SavedRecipientInput');

export const SavedRecipientSchema = z
  .object({ id: z.uuid(), address: AddressSchema })
  .openapi('SavedRecipient');

export type SavedTextInput = z.infer<typeof SavedTextInputSchema>;
export type SavedText = z.infer<typeof SavedTextSchema>;
export type SavedRecipient = z.infer<typeof SavedRecipientSchema>;
