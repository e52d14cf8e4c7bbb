import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { HOME_COUNTRY, type Address } from '@/lib/address/address';
import { createAddressSchema, toAddress } from '@/lib/address/addressForm';
import type { ConsignmentInput, ConsignmentQuoteQuery } from '@/lib/api/consignments';
import { createParcelSchema, toParcel } from '@/lib/parcel/parcelForm';
import { createMoneySchema, toMoney } from '@/lib/validation/decimals';
import { limits } from '@/lib/validation/limits';

export const KINDS = ['pre_acceptance', 'order'] as const;
export const CUSTOMS_FIELDS = ['contentDesc', 'declaredValue', 'hasNoProhibitedItems'] as const;

export function isAbroad({ country }: Pick<Address, 'country'>): boolean {
  return country !== HOME_COUNTRY;
}

export function createConsignmentSchema(t: TFunction) {
  const maxLength = limits.parcelContentLength;
  const customsSchema = z.object({
    contentDesc: z.string().trim().min(1, t('consignments.form.contentRequired')),
    declaredValue: createMoneySchema(t),
    hasNoProhibitedItems: z.literal(true, t('consignments.form.confirmationRequired')),
  });

  return z
    .object({
      sender: createAddressSchema(t),
      recipient: createAddressSchema(t),
      parcel: createParcelSchema(t),
      contentDesc: z.string().trim().max(maxLength, t('common.tooLong', { maxLength })),
      declaredValue: z.string(),
      hasNoProhibitedItems: z.boolean(),
      kind: z.enum(KINDS),
      /** Empty, or a day that is no longer on offer, means the earliest one. */
      pickupDate: z.string(),
    })
    .superRefine(
      (values, context) => {
        if (!isAbroad(values.recipient)) return;
        for (const { path, message } of customsSchema.safeParse(values).error?.issues ?? []) {
          context.addIssue({ code: 'custom', path, message });
        }
      },
      // Shows the customs errors together with the parcel's.
      { when: () => true },
    );
}

export type ConsignmentValues = z.infer<ReturnType<typeof createConsignmentSchema>>;
export type StepProps = { form: UseFormReturn<ConsignmentValues> };
export type StepName = 'sender' | 'recipient' | 'parcel' | 'review';

function toMeasurements({ parcel }: ConsignmentValues) {
  const { type, weightKg, ...dims } = toParcel(parcel);
  return { type, weightKg, dims };
}

export function toQuoteQuery(values: ConsignmentValues): ConsignmentQuoteQuery {
  const toLocation = ({ country, province }: Address) => ({ country, province });
  return {
    origin: toLocation(values.sender),
    destination: toLocation(values.recipient),
    ...toMeasurements(values),
  };
}

/** Leaves out customs values that were typed before the recipient became a domestic one. */
export function toConsignmentInput(
  values: ConsignmentValues,
  terms: Pick<ConsignmentInput, 'pickupDate' | 'confirmedFee'>,
): ConsignmentInput {
  const { kind, contentDesc, declaredValue, hasNoProhibitedItems } = values;
  return {
    kind,
    sender: toAddress(values.sender),
    recipient: toAddress(values.recipient),
    ...toMeasurements(values),
    contentDesc,
    ...(isAbroad(values.recipient) && {
      declaredValue: toMoney(declaredValue),
      hasNoProhibitedItems,
    }),
    ...terms,
  };
}
