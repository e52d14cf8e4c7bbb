import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createAddressSchema, createEmptyAddress } from '@/lib/address/addressForm';
import { createPhoneSchema, createTextSchema } from '@/lib/validation/fields';
import { limits } from '@/lib/validation/limits';

export const OCCASIONS = ['special_day', 'congratulation', 'invitation', 'other'] as const;

export function createComposerSchema(t: TFunction) {
  return z.object({
    occasion: z.enum(OCCASIONS),
    text: createTextSchema(t, limits.telegramTextLength),
    recipient: createAddressSchema(t),
    senderName: createTextSchema(t, limits.telegramSenderNameLength),
    senderPhone: createPhoneSchema(t),
    deliverOn: z.string().min(1, t('telegrams.composer.dateRequired')),
    deliveryHour: z.union([z.number(), z.literal('asap')]),
  });
}

export type ComposerValues = z.infer<ReturnType<typeof createComposerSchema>>;
export type StepProps = { form: UseFormReturn<ComposerValues> };
export type StepName = 'occasion' | 'text' | 'recipient' | 'sender' | 'delivery' | 'review';

export const EMPTY_TELEGRAM: ComposerValues = {
  occasion: 'special_day',
  text: '',
  recipient: createEmptyAddress(),
  senderName: '',
  senderPhone: '',
  deliverOn: '',
  deliveryHour: 17,
};
