export const PARCEL_TYPES = ['document', 'parcel'] as const;

export type ParcelType = (typeof PARCEL_TYPES)[number];

export interface Parcel {
  type: ParcelType;
  weightKg: number;
  lengthCm: number;
  widthCm: number;
  heightCm: number;
}

interface WeightStep {
  maxWeightKg: number;
  feeKurus: number;
}

export interface Rate {
  /** At least one, by ascending weight. */
  steps: WeightStep[];
  /** For each started kilogram above the last step. */
  extraKgFeeKurus: number;
}

const VOLUMETRIC_DIVISOR = 3000;

// Whole hundredths of a kilogram keep floating-point error from crossing a step.
const toHundredths = (weightKg: number) => Math.round(weightKg * 100);
const roundWeight = (weightKg: number) => toHundredths(weightKg) / 100;

export function calculateWeights({ weightKg, lengthCm, widthCm, heightCm }: Parcel) {
  const volumetricWeightKg = roundWeight((lengthCm * widthCm * heightCm) / VOLUMETRIC_DIVISOR);
  return {
    volumetricWeightKg,
    chargeableWeightKg: Math.max(roundWeight(weightKg), volumetricWeightKg),
  };
}

export function calculateFee({ steps, extraKgFeeKurus }: Rate, chargeableWeightKg: number): number {
  const step = steps.find(({ maxWeightKg }) => chargeableWeightKg <= maxWeightKg) ?? steps.at(-1);
  if (!step) throw new Error('Expected rate.steps to have at least one step');
  const extraHundredths = toHundredths(chargeableWeightKg) - toHundredths(step.maxWeightKg);
  return step.feeKurus + Math.max(0, Math.ceil(extraHundredths / 100)) * extraKgFeeKurus;
}
