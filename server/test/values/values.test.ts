import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { translate } from '../../src/i18n/language.ts';
import { compareTurkish, createSearchPattern, foldForSearch } from '../../src/i18n/turkishText.ts';
import { EmailSchema, PhoneSchema } from '../../src/values/contact.ts';
import { addCalendarDays, toIstanbulDate, toIstanbulInstant } from '../../src/values/dates.ts';
import { formatMoney, MoneyInputSchema, serializeMoney } from '../../src/values/money.ts';
import { decryptText, encryptText, generateReference } from '../../src/values/secrets.ts';
import { createLineSchema, createMultilineSchema } from '../../src/values/text.ts';

describe('translate', () => {
  it('writes a number as the language does', () => {
    const text = { en: 'At least {limit}', tr: 'En az {limit}' };

    expect(translate(text, 'tr', { limit: 0.01 })).toBe('En az 0,01');
  });
});

describe('phone numbers', () => {
  it.each(['+90 532 123 45 67', '0532 123 45 67', '5321234567'])('normalizes %s', (phone) => {
    expect(PhoneSchema.parse(phone)).toBe('+905321234567');
  });

  it('accepts a foreign number', () => {
    expect(PhoneSchema.parse('+49 30 901820')).toBe('+4930901820');
  });

  it.each(['', '532 123', 'phone'])('refuses "%s"', (phone) => {
    expect(PhoneSchema.safeParse(phone).success).toBe(false);
  });
});

describe('e-mail addresses', () => {
  it.each([' Ilker@Example.com ', 'İlker@example.com'])('normalizes "%s"', (email) => {
    expect(EmailSchema.parse(email)).toBe('ilker@example.com');
  });

  it.each(['ilker', 'a@example.com\nBcc: b@example.com'])('refuses %j', (email) => {
    expect(EmailSchema.safeParse(email).success).toBe(false);
  });
});

describe('money', () => {
  it('survives serializing and parsing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (kurus) => {
        expect(MoneyInputSchema.parse(serializeMoney(kurus))).toBe(kurus);
      }),
    );
  });

  it.each(['-1', '1,50', '1.005', '1e3', ''])('refuses "%s"', (amount) => {
    expect(MoneyInputSchema.safeParse(amount).success).toBe(false);
  });

  it('is formatted for the language', () => {
    expect(formatMoney(125_050, 'tr')).toBe('₺1.250,50');
    expect(formatMoney(125_050, 'en')).toBe('₺1,250.50');
  });
});

describe('Istanbul dates', () => {
  it('start three hours before UTC midnight', () => {
    expect(toIstanbulDate(new Date('2027-01-10T21:30:00Z'))).toBe('2027-01-11');
  });

  it('convert to instants', () => {
    expect(toIstanbulInstant('2027-01-11', 17).toISOString()).toBe('2027-01-11T14:00:00.000Z');
  });

  it('add days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('Turkish text', () => {
  it.each([
    ['izmir', 'İzmir'],
    ['ISTANBUL', 'İstanbul'],
    ['igdir', 'Iğdır'],
  ])('matches %s to %s', (query, name) => {
    expect(foldForSearch(query)).toBe(foldForSearch(name));
  });

  it('treats LIKE wildcards in a query as text', () => {
    expect(createSearchPattern('5%_')).toBe('%5\\%\\_%');
  });

  it('sorts by the Turkish alphabet', () => {
    const provinces = ['Bursa', 'Çanakkale', 'Denizli', 'Iğdır', 'İstanbul'];

    expect(provinces.toReversed().sort(compareTurkish)).toEqual(provinces);
  });
});

describe('text fields', () => {
  it('refuse a line break in a single line', () => {
    expect(createLineSchema(20).safeParse('Ayşe\nYılmaz').success).toBe(false);
  });

  it('keep a line break in multiline text', () => {
    expect(createMultilineSchema(20).parse(' Ayşe\nYılmaz ')).toBe('Ayşe\nYılmaz');
  });

  it('count code points', () => {
    expect(createLineSchema(2).safeParse('🎉🎉').success).toBe(true);
  });
});

describe('secrets', () => {
  it('decrypts what it encrypted', () => {
    expect(decryptText(['secret'], encryptText(['secret'], 'Iğdır'))).toBe('Iğdır');
  });

  it('refuses to decrypt with another secret', () => {
    expect(() => decryptText(['other'], encryptText(['secret'], 'Iğdır'))).toThrow();
  });

  it('generates references without look-alike characters', () => {
    expect(generateReference(1000)).toMatch(/^[^01258BILOSUVZ]{1000}$/);
  });
});
