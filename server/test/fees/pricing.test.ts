import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  calculateFee,
  calculateWeights,
  type Parcel,
  type Rate,
} from '../../src/modules/fees/pricing.ts';

const weightArbitrary = fc.double({ min: 0.01, max: 30, noNaN: true });
const dimensionArbitrary = fc.double({ min: 1, max: 150, noNaN: true });

// Doubles cluster near their bounds; whole hundredths also land on the steps' edges.
const hundredthsArbitrary = fc.integer({ min: 1, max: 3000 }).map((value) => value / 100);
const anyWeight = fc.oneof(weightArbitrary, hundredthsArbitrary);
const anyDimension = fc.oneof(dimensionArbitrary, fc.integer({ min: 1, max: 150 }));

const parcelArbitrary: fc.Arbitrary<Parcel> = fc.record({
  type: fc.constant('parcel'),
  weightKg: anyWeight,
  lengthCm: anyDimension,
  widthCm: anyDimension,
  heightCm: anyDimension,
});

/** Any rate that the tariff import accepts. */
const rateArbitrary: fc.Arbitrary<Rate> = fc
  .record({
    weights: fc.uniqueArray(hundredthsArbitrary, { minLength: 1, maxLength: 6 }),
    fees: fc.array(fc.integer({ min: 1, max: 500_000 }), { minLength: 6, maxLength: 6 }),
    extraKgFeeKurus: fc.integer({ min: 1, max: 50_000 }),
  })
  .map(({ weights, fees, extraKgFeeKurus }) => {
    const sortedFees = fees.toSorted((left, right) => left - right);
    const steps = weights
      .toSorted((left, right) => left - right)
      .map((maxWeightKg, index) => ({ maxWeightKg, feeKurus: sortedFees[index]! }));
    return { steps, extraKgFeeKurus };
  });

const priceParcel = (rate: Rate, parcel: Parcel) =>
  calculateFee(rate, calculateWeights(parcel).chargeableWeightKg);

describe('the fee of a parcel', () => {
  it.each([
    ['weightKg', anyWeight],
    ['lengthCm', anyDimension],
    ['widthCm', anyDimension],
    ['heightCm', anyDimension],
  ])('never falls as %s grows', (field, arbitrary) => {
    fc.assert(
      fc.property(rateArbitrary, parcelArbitrary, arbitrary, arbitrary, (rate, parcel, a, b) => {
        const smallerFee = priceParcel(rate, { ...parcel, [field]: Math.min(a, b) });
        const largerFee = priceParcel(rate, { ...parcel, [field]: Math.max(a, b) });
        expect(largerFee).toBeGreaterThanOrEqual(smallerFee);
      }),
      { numRuns: 2000 },
    );
  });

  it('is a whole number of kuruş above zero', () => {
    fc.assert(
      fc.property(rateArbitrary, parcelArbitrary, (rate, parcel) => {
        expect(priceParcel(rate, parcel)).toSatisfy((fee) => Number.isInteger(fee) && fee > 0);
      }),
    );
  });

  it('charges one extra kilogram for exactly one kilogram above a fractional step', () => {
    const rate = { steps: [{ maxWeightKg: 1.2, feeKurus: 1000 }], extraKgFeeKurus: 100 };
    expect(calculateFee(rate, 2.2)).toBe(1100);
  });
});
