import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDraftForm } from '@/components/steps/useDraftForm';
import {
  createAddressSchema,
  createEmptyAddress,
  toAddressValues,
} from '@/lib/address/addressForm';
import type { Schemas } from '@/lib/api/types';
import { useMember } from '@/lib/auth/authStore';
import { formatPhoneInput } from '@/lib/format/phone';

/** Starts from the draft, else from `previousAddress`, else from the member's name and phone. */
export function useCheckoutForm(previousAddress: Schemas['Address'] | undefined) {
  const { t } = useTranslation();
  const member = useMember();
  const contact = member && { name: member.name, phone: formatPhoneInput(member.phone) };
  return useDraftForm({
    draftName: 'checkout',
    schema: z.object({
      address: createAddressSchema(t),
      termsAccepted: z.boolean().refine(Boolean, t('shop.termsRequired')),
    }),
    defaultValues: {
      address: previousAddress
        ? toAddressValues(previousAddress)
        : { ...createEmptyAddress(), ...contact },
      termsAccepted: false,
    },
    // Consent is given for one order, and the basket may have changed since the draft was saved.
    overrides: { termsAccepted: false },
  });
}

export type CheckoutFormState = ReturnType<typeof useCheckoutForm>;
