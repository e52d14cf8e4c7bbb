import { z } from 'zod';
import { readCsvFile } from '../../cli/csv.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { createLineSchema } from '../../values/text.ts';
import type { CliCommand } from '../serverModule.ts';
import { MAX_PLACE_NAME_LENGTH } from './addressSchemas.ts';
import { findProvince } from './provinces.ts';
import { ProvinceNameSchema } from './schemas.ts';
import { replacePostalCodes } from './storage.ts';

const CODE_LENGTH = 5;

/** Spreadsheets drop the leading zero of the codes of provinces 01 to 09. */
export const CsvPostalCodeSchema = z
  .string()
  .regex(/^\d{4,5}$/)
  .overwrite((code) => code.padStart(CODE_LENGTH, '0'));

const PlaceNameSchema = createLineSchema(MAX_PLACE_NAME_LENGTH).overwrite((name) =>
  name.replace(/\s+/g, ' '),
);

const PostalCodeRowSchema = z
  .object({
    province: ProvinceNameSchema.transform((province) => province.name),
    district: PlaceNameSchema,
    neighbourhood: PlaceNameSchema,
    code: CsvPostalCodeSchema,
  })
  .refine(({ province, code }) => findProvince(province)?.code === code.slice(0, 2), {
    path: ['code'],
    ...withMessage({
      en: 'The first two digits must be the code of the province.',
      tr: 'İlk iki hane ilin plaka kodu olmalıdır.',
    }),
  });

export const importPostalCodesCommand: CliCommand = {
  usage: 'import-postal-codes <file>',
  description: 'Replace the postal codes of every province that a CSV file mentions',
  async run({ database }, file) {
    const rows = await readCsvFile(file, PostalCodeRowSchema, {
      uniqueColumns: ['province', 'district', 'neighbourhood'],
    });
    await replacePostalCodes(database, rows);
    return `Imported postal codes: ${rows.length}.`;
  },
};
