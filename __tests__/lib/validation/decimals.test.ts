import { i18n } from '@/lib/i18n/i18n';
import { createMoneySchema, parseMeasurement, toMoney } from '@/lib/validation/decimals';

const getMoneyError = (text: string) =>
  createMoneySchema(i18n.getFixedT('en')).safeParse(text).error?.issues[0]?.message;

describe('parseMeasurement', () => {
  it.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 2 ', 2],
    [',25', 0.25],
    ['2,', 2],
    ['1.250', 1.25],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseMeasurement(text)).toBe(expectedValue);
  });

  it.each(['', ',', '-1', '1e1', '0x10', '1.2.3', '1 5'])('refuses "%s"', (text) => {
    expect(parseMeasurement(text)).toBeNaN();
  });
});

describe('an amount of money', () => {
  it.each([
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['1250,5', '1250.50'],
    ['1250.50', '1250.50'],
    ['₺1 250', '1250.00'],
    ['1.250.000', '1250000.00'],
    ['0,29', '0.29'],
  ])('reads "%s" as %s', (text, expectedAmount) => {
    expect(getMoneyError(text)).toBeUndefined();
    expect(toMoney(text)).toBe(expectedAmount);
  });

  it.each(['1.250', '1,250'])('asks what "%s" means', (text) => {
    expect(getMoneyError(text)).toMatch(/read two ways\. Type 1250/);
  });

  it.each(['0', '-5', 'abc', '1.25.0', '12,50,00', '0.125', '1000000000'])(
    'refuses "%s"',
    (text) => {
      expect(getMoneyError(text)).toMatch(/^Enter an amount/);
    },
  );
});
