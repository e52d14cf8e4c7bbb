import type { TFunction } from 'i18next';
import { z } from 'zod';

import { formatPhoneInput, normalizePhone } from '@/lib/format/phone';
import { createPhoneSchema, createTextSchema } from '@/lib/validation/fields';
import { limits } from '@/lib/validation/limits';

import { HOME_COUNTRY, type Address, type Scope } from './address';

/** As typed. `requiresPostalCode` is set with a foreign country, for the schema to read. */
export type AddressValues = Address & { requiresPostalCode: boolean };

export function createEmptyAddress(scope: Scope = 'domestic'): AddressValues {
  return {
    name: '',
    phone: '',
    country: scope === 'domestic' ? HOME_COUNTRY : '',
    province: '',
    district: '',
    neighbourhood: '',
    line: '',
    postalCode: '',
    requiresPostalCode: false,
  };
}

export function createAddressSchema(t: TFunction) {
  const createOptionalSchema = (maxLength: number) =>
    z.string().trim().max(maxLength, t('common.tooLong', { maxLength }));
  const placeSchema = createOptionalSchema(limits.placeNameLength);

  return z
    .object({
      name: createTextSchema(t, limits.addressNameLength),
      phone: createPhoneSchema(t),
      country: z.string().min(1, t('address.countryRequired')),
      province: placeSchema,
      district: placeSchema,
      neighbourhood: placeSchema,
      line: createTextSchema(t, limits.addressLineLength),
      postalCode: createOptionalSchema(limits.postalCodeLength),
      requiresPostalCode: z.boolean(),
    })
    .superRefine(
      (values, context) => {
        const requireField = (field: keyof Address, message: string) => {
          if (!values[field]) context.addIssue({ code: 'custom', path: [field], message });
        };
        if (values.country === HOME_COUNTRY) {
          requireField('province', t('address.provinceRequired'));
          requireField('district', t('address.districtRequired'));
          requireField('neighbourhood', t('address.neighbourhoodRequired'));
          return;
        }
        requireField('district', t('common.required'));
        if (values.requiresPostalCode) requireField('postalCode', t('common.required'));
      },
      // By default an invalid phone would skip this, and these errors would need a second submit.
      { when: () => true },
    );
}

/** Accepts the values as typed, or as the schema parsed them. */
export function toAddress(values: AddressValues): Address {
  return {
    name: values.name.trim(),
    phone: normalizePhone(values.phone),
    country: values.country,
    province: values.province.trim(),
    district: values.district.trim(),
    neighbourhood: values.neighbourhood.trim(),
    line: values.line.trim(),
    postalCode: values.postalCode.trim(),
  };
}

export function toAddressValues(address: Address): AddressValues {
  return {
    ...address,
    phone: formatPhoneInput(address.phone),
    requiresPostalCode: address.country !== HOME_COUNTRY && address.postalCode !== '',
  };
}
