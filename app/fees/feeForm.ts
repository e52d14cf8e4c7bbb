import type { TFunction } from 'i18next';
import { z } from 'zod';

import { HOME_COUNTRY } from '@/lib/address/address';
import type { FeeQuery } from '@/lib/api/fees';
import { createParcelSchema, EMPTY_PARCEL, toParcel } from '@/lib/parcel/parcelForm';

/** Both destinations are kept, so that switching the scope and back loses nothing. */
export type FeeFormValues = z.infer<ReturnType<typeof createFeeSchema>>;

export const EMPTY_FEE_FORM: FeeFormValues = {
  scope: 'domestic',
  originId: '',
  destinationId: '',
  destinationCountry: '',
  parcel: EMPTY_PARCEL,
};

/** A district's name is unique only within its province. */
export function toDistrictId(province: string, district: string): string {
  return `${province}/${district}`;
}

function parseDistrictId(districtId: string) {
  const [province = '', ...districtParts] = districtId.split('/');
  return { province, district: districtParts.join('/') };
}

export function createFeeSchema(t: TFunction) {
  return z
    .object({
      scope: z.enum(['domestic', 'international']),
      originId: z.string().min(1, t('address.districtRequired')),
      destinationId: z.string(),
      destinationCountry: z.string(),
      parcel: createParcelSchema(t),
    })
    .refine((values) => values.scope !== 'domestic' || values.destinationId !== '', {
      path: ['destinationId'],
      message: t('address.districtRequired'),
    })
    .refine((values) => values.scope !== 'international' || values.destinationCountry !== '', {
      path: ['destinationCountry'],
      message: t('address.countryRequired'),
    });
}

export function toRoute({ scope, originId, destinationId, destinationCountry }: FeeFormValues) {
  return {
    origin: parseDistrictId(originId),
    destination:
      scope === 'domestic'
        ? { country: HOME_COUNTRY, ...parseDistrictId(destinationId) }
        : { country: destinationCountry, province: '', district: '' },
  };
}

export function toFeeQuery(values: FeeFormValues): FeeQuery {
  const { origin, destination } = toRoute(values);
  return {
    scope: values.scope,
    origin: { country: HOME_COUNTRY, ...origin },
    destination,
    ...toParcel(values.parcel),
  };
}
