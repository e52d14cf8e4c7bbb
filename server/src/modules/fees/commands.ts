import { z } from 'zod';
import { readCsvFile } from '../../cli/csv.ts';
import { CsvMoneySchema } from '../../cli/csvNumbers.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { DateSchema } from '../../values/dates.ts';
import type { CliCommand } from '../serverModule.ts';
import { replaceHolidays } from './holidays.ts';
import { setServicePrices } from './prices.ts';
import { PricedServiceSchema } from './schemas.ts';
import { replaceTariff } from './tariff.ts';
import { readTariffFiles } from './tariffFiles.ts';

const PriceRowSchema = z
  .object({ service: z.string().toLowerCase().pipe(PricedServiceSchema), fee: CsvMoneySchema })
  // The bank cannot charge zero, and a telegram has no other cost.
  .refine(({ service, fee }) => service !== 'telegram' || fee > 0, {
    path: ['fee'],
    ...withMessage({ en: 'A telegram cannot be free.', tr: 'Telgraf ücretsiz olamaz.' }),
  });

/** Turkish Excel rewrites `2027-03-09` as `9.03.2027`. */
function toIsoDate(text: string): string {
  return text.replace(
    /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/,
    (_, day: string, month: string, year: string) =>
      `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

const HolidayRowSchema = z.object({
  date: z
    .string()
    .overwrite(toIsoDate)
    .refine(
      (date) => DateSchema.safeParse(date).success,
      withMessage({
        en: 'Expected a date such as 2031-04-23 or 23.04.2031.',
        tr: '2031-04-23 veya 23.04.2031 biçiminde bir tarih girin.',
      }),
    ),
});

export const importTariffCommand: CliCommand = {
  usage: 'import-tariff <zones-file> <rates-file>',
  description: 'Replace the parcel tariff with two CSV files',
  async run({ database }, zonesFile, ratesFile) {
    const zones = await readTariffFiles(zonesFile, ratesFile);
    await replaceTariff(database, zones);
    return `Imported zones: ${zones.length}.`;
  },
};

export const importPricesCommand: CliCommand = {
  usage: 'import-prices <file>',
  description: 'Set the telegram, shop shipping and parcel pickup prices from a CSV file',
  async run({ database }, file) {
    const rows = await readCsvFile(file, PriceRowSchema, { uniqueColumns: ['service'] });
    await setServicePrices(
      database,
      rows.map(({ service, fee }) => ({ service, feeKurus: fee })),
    );
    return `Imported prices: ${rows.length}.`;
  },
};

export const importHolidaysCommand: CliCommand = {
  usage: 'import-holidays <file>',
  description: 'Replace the holidays of every year that a CSV file mentions',
  async run({ database }, file) {
    const rows = await readCsvFile(file, HolidayRowSchema);
    await replaceHolidays(
      database,
      rows.map((row) => row.date),
    );
    return `Imported holidays: ${rows.length}.`;
  },
};
