import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { parseCsv } from '../../src/cli/csv.ts';
import { CsvDegreesSchema, CsvMoneySchema, CsvNumberSchema } from '../../src/cli/csvNumbers.ts';

const RowSchema = z.object({
  city: z.string(),
  maxWeightKg: CsvNumberSchema,
  price: CsvMoneySchema,
  note: z.string().optional(),
});

const HEADER = 'city,maxWeightKg,price\n';
const expectedRow = { city: 'Iğdır', maxWeightKg: 1.5, price: 41_250 };

const parseText = (text: string) =>
  parseCsv(Buffer.from(text), RowSchema, { uniqueColumns: ['city'] });

describe('parseCsv', () => {
  it('reads a clean file', () => {
    expect(parseText(`${HEADER}Iğdır,1.5,412.50\n`)).toEqual([{ ...expectedRow, rowNumber: 2 }]);
  });

  it('reads a file from Turkish Excel', () => {
    const text = '\uFEFFPRİCE;City;MAX_WEIGHT_KG\r\n;;\r\n\r\n412,5; Iğdır ;1,5\r\n;;\r\n';

    expect(parseText(text)).toEqual([{ ...expectedRow, rowNumber: 4 }]);
  });

  it.each([
    ['CR line ends', 'city,maxWeightKg,price\rIğdır,1.5,412.50\r'],
    ['a sep= line', 'sep=;\r\ncity;maxWeightKg;price\r\nIğdır;1,5;412,50'],
  ])('reads a file with %s', (_, text) => {
    expect(parseText(text)).toEqual([{ ...expectedRow, rowNumber: 2 }]);
  });

  it('reads three decimals where they cannot be thousands', () => {
    const schema = z.object({ weightKg: CsvNumberSchema, lat: CsvDegreesSchema });

    expect(parseCsv(Buffer.from('weightKg;lat\n0,250;39,925'), schema)).toMatchObject([
      { weightKg: 0.25, lat: 39.925 },
    ]);
  });

  it('composes letters and replaces no-break spaces', () => {
    const city = 'Iğdır\u00A0Merkez'.normalize('NFD');

    expect(parseText(`${HEADER}${city},1,1`)).toMatchObject([{ city: 'Iğdır Merkez' }]);
  });

  it('names the options of a column', () => {
    const content = Buffer.from('size\nhuge');

    expect(() => parseCsv(content, z.object({ size: z.enum(['small', 'large']) }))).toThrow(
      'Must be one of: small, large.',
    );
  });

  it('refuses Windows-1254 and says how to save the file', () => {
    const content = Buffer.from(`${HEADER}I\xF0d\xFDr,1.5,412.50`, 'latin1');

    expect(() => parseCsv(content, RowSchema)).toThrow(/Row 2, column city: .*"CSV UTF-8"/);
  });

  it('names the row and column of every error', () => {
    expect(() => parseText(`${HEADER}Van,heavy,1\nMuş,1,1\n,1,1`)).toThrow(
      /Row 2, column maxWeightKg: .*\nRow 4, column city: This field is required/,
    );
  });

  it.each([
    ['a missing column', 'city,price\nVan,1', 'Row 1, column maxWeightKg'],
    ['a title row', `Prices 2027\n${HEADER}Van,1,1`, 'first row, which reads: Prices 2027'],
    ['an unquoted decimal comma', `${HEADER}Van,1,412,50`, 'Row 2, column 4'],
    ['a thousands separator', `${HEADER}Van,1,"1.250,50"`, 'Row 2, column price'],
    ['an ambiguous point', `${HEADER}Van,2.000,1`, 'maxWeightKg: Expected a number without'],
    ['an ambiguous comma', `${HEADER}Van,"2,000",1`, 'maxWeightKg: Expected a number without'],
    ['a repeated column', 'city,maxWeightKg,price,Price\nVan,1,1,2', 'has this column twice'],
    ['a misspelled optional column', 'city,maxWeightKg,price,nte\nVan,1,1,x', 'Row 1, column note'],
    ['a NUL byte', `${HEADER}V\0an,1,1`, 'Row 2, column city'],
    ['a repeated key', `${HEADER}Van,1,1\nVan,2,2`, 'Row 3, column city: Repeats row 2.'],
    ['an unclosed quote', `${HEADER}"Van,1,1`, 'at line 2'],
    ['a file without rows', HEADER, 'no rows'],
  ])('refuses %s', (_, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});
