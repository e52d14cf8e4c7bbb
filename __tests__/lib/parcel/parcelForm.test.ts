import { i18n } from '@/lib/i18n/i18n';
import { createParcelSchema } from '@/lib/parcel/parcelForm';

const parcel = { type: 'parcel', weightKg: '2', lengthCm: '40', widthCm: '40', heightCm: '40' };

const validate = (overrides: object, language = 'en') =>
  createParcelSchema(i18n.getFixedT(language)).safeParse({ ...parcel, ...overrides });

describe('createParcelSchema', () => {
  it.each([
    ['weightKg', '0,01', true],
    ['weightKg', '0.009', false],
    ['weightKg', '30', true],
    ['weightKg', '30.01', false],
    ['lengthCm', '1', true],
    ['widthCm', '0,9', false],
    ['heightCm', '150', true],
    ['heightCm', '151', false],
  ])('%s "%s" is valid: %s', (field, text, isValid) => {
    expect(validate({ [field]: text }).success).toBe(isValid);
  });

  it("writes the limits in the language's notation", () => {
    expect(validate({ weightKg: '' }, 'tr').error?.issues[0]?.message).toContain('0,01–30');
  });
});
