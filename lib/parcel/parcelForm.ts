import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { parseMeasurement } from '@/lib/validation/decimals';
import { limits } from '@/lib/validation/limits';

export type ParcelType = Schemas['ParcelType'];

export const DIMENSIONS = ['lengthCm', 'widthCm', 'heightCm'] as const;

export type DimensionValues = Record<(typeof DIMENSIONS)[number], string>;

/** As typed. */
export type ParcelValues = { type: ParcelType; weightKg: string } & DimensionValues;

export const EMPTY_PARCEL: ParcelValues = {
  type: 'parcel',
  weightKg: '',
  lengthCm: '',
  widthCm: '',
  heightCm: '',
};

function createMeasurementSchema(range: { min: number; max: number }, message: string) {
  return z.string().refine((text) => {
    const value = parseMeasurement(text);
    return value >= range.min && value <= range.max;
  }, message);
}

export function createParcelSchema(t: TFunction) {
  const weightRange = { min: limits.minWeightKg, max: limits.maxWeightKg };
  const dimensionRange = { min: limits.minDimensionCm, max: limits.maxDimensionCm };
  const dimensionSchema = createMeasurementSchema(
    dimensionRange,
    t('fees.invalidDimension', dimensionRange),
  );
  return z.object({
    type: z.enum(['document', 'parcel']),
    weightKg: createMeasurementSchema(weightRange, t('fees.invalidWeight', weightRange)),
    lengthCm: dimensionSchema,
    widthCm: dimensionSchema,
    heightCm: dimensionSchema,
  });
}

/** `values` must have passed `createParcelSchema`. */
export function toParcel(values: ParcelValues) {
  return {
    type: values.type,
    weightKg: parseMeasurement(values.weightKg),
    lengthCm: parseMeasurement(values.lengthCm),
    widthCm: parseMeasurement(values.widthCm),
    heightCm: parseMeasurement(values.heightCm),
  };
}
