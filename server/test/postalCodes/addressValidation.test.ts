import { describe, expect, it } from 'vitest';
import {
  ANKARA_ADDRESS,
  BERLIN_ADDRESS,
  ISTANBUL_ADDRESS,
  IZMIR_ADDRESS,
} from '../../dev/sampleAddresses.ts';
import { formatAddressLines } from '../../src/modules/postalCodes/addressLines.ts';
import {
  AddressSchema,
  type Address,
  type Scope,
} from '../../src/modules/postalCodes/addressSchemas.ts';
import { validateAddress } from '../../src/modules/postalCodes/addressValidation.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const DUBAI_ADDRESS = { ...BERLIN_ADDRESS, country: 'AE', district: 'Dubai', postalCode: '' };

const validateRecipient = (address: Address, scope?: Scope) =>
  validateAddress(server.database, address, 'recipient', { scope });

const createFieldError = (field: string, message: unknown = expect.any(String)) => ({
  options: { errors: { [`recipient.${field}`]: { en: message } } },
});

describe('validateAddress', () => {
  it.each([ISTANBUL_ADDRESS, ANKARA_ADDRESS, IZMIR_ADDRESS, BERLIN_ADDRESS])(
    'accepts an address in $district',
    async (address) => {
      await expect(validateRecipient(address)).resolves.toBeUndefined();
    },
  );

  it.each([
    ['province', 'Atlantis'],
    ['district', 'Çankaya'],
    ['neighbourhood', 'Kızılay Mah.'],
    ['neighbourhood', ''],
  ])('refuses the %s "%s" in Kadıköy, İstanbul', async (field, value) => {
    await expect(validateRecipient({ ...ISTANBUL_ADDRESS, [field]: value })).rejects.toMatchObject(
      createFieldError(field),
    );
  });

  it('names the correct postal code when another is given', async () => {
    await expect(
      validateRecipient({ ...ISTANBUL_ADDRESS, postalCode: '34000' }),
    ).rejects.toMatchObject(createFieldError('postalCode', expect.stringContaining('34710')));
  });

  it.each(['', '1099'])('refuses the German postal code "%s"', async (postalCode) => {
    await expect(validateRecipient({ ...BERLIN_ADDRESS, postalCode })).rejects.toMatchObject(
      createFieldError('postalCode'),
    );
  });

  it('accepts no postal code in a country that has none', async () => {
    await expect(validateRecipient(DUBAI_ADDRESS)).resolves.toBeUndefined();
  });

  it.each([
    ['domestic', BERLIN_ADDRESS],
    ['international', ISTANBUL_ADDRESS],
  ] as const)('refuses an address outside the %s scope', async (scope, address) => {
    await expect(validateRecipient(address, scope)).rejects.toMatchObject(
      createFieldError('country'),
    );
  });
});

describe('AddressSchema', () => {
  it('uppercases a postal code', () => {
    const address = AddressSchema.parse({ ...BERLIN_ADDRESS, postalCode: ' 1012 ab ' });
    expect(address.postalCode).toBe('1012 AB');
  });

  it.each([
    ['country', 'ZZ'],
    ['name', 'Ada\nBcc: someone'],
    ['phone', '123'],
    ['line', ' '],
  ])('refuses the %s %j', (field, value) => {
    const result = AddressSchema.safeParse({ ...ISTANBUL_ADDRESS, [field]: value });
    expect(result.error?.issues.map((issue) => issue.path)).toEqual([[field]]);
  });
});

describe('formatAddressLines', () => {
  it('writes a domestic address without its country', () => {
    expect(formatAddressLines(ISTANBUL_ADDRESS, 'tr')).toEqual([
      'Caferağa Mah.',
      'Moda Cad. No: 42 D: 5',
      '34710 Kadıköy/İstanbul',
    ]);
  });

  it('omits the empty parts of a foreign address and translates its country', () => {
    expect(formatAddressLines(DUBAI_ADDRESS, 'tr')).toEqual([
      'Oranienstraße 25',
      'Dubai',
      'Birleşik Arap Emirlikleri',
    ]);
  });
});
