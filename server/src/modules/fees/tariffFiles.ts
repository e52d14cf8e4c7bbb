import { z } from 'zod';
import { CsvImportError, readCsvFile, type CsvIssue, type CsvRow } from '../../cli/csv.ts';
import { CsvMoneySchema, CsvNumberSchema } from '../../cli/csvNumbers.ts';
import { createLineSchema } from '../../values/text.ts';
import { HOME_COUNTRY, isCountryCode } from '../postalCodes/countries.ts';
import { PARCEL_TYPES, type ParcelType, type Rate } from './pricing.ts';
import type { TariffZone } from './tables.ts';
import { OTHER_COUNTRIES } from './tariff.ts';

const MAX_ZONE_NAME_LENGTH = 50;
const MAX_DISTANCE_KM = 10_000;
const MAX_ETA_DAYS = 90;

const ZoneNameSchema = createLineSchema(MAX_ZONE_NAME_LENGTH);
const EtaDaysSchema = CsvNumberSchema.pipe(z.int().min(1).max(MAX_ETA_DAYS));
const FeeSchema = CsvMoneySchema.pipe(z.number().positive());

const ZoneRowSchema = z.object({
  zone: ZoneNameSchema,
  maxDistanceKm: CsvNumberSchema.pipe(z.int().min(0).max(MAX_DISTANCE_KM)).optional(),
  countries: z
    .string()
    .transform((text) => text.toUpperCase().split(/[\s,;]+/))
    .optional(),
  etaDaysMin: EtaDaysSchema,
  etaDaysMax: EtaDaysSchema,
});

const RateRowSchema = z.object({
  zone: ZoneNameSchema,
  type: z.string().toLowerCase().pipe(z.enum(PARCEL_TYPES)),
  maxWeightKg: CsvNumberSchema.pipe(z.number().positive().multipleOf(0.01)),
  fee: FeeSchema,
  extraKgFee: FeeSchema.optional(),
});

type ZoneRow = CsvRow<typeof ZoneRowSchema>;
type RateRow = CsvRow<typeof RateRowSchema>;

function selectSteps(rateRows: RateRow[], zone: string, type: ParcelType): RateRow[] {
  return rateRows
    .filter((row) => row.zone === zone && row.type === type)
    .toSorted((left, right) => left.maxWeightKg - right.maxWeightKg);
}

function findZoneIssues(row: ZoneRow, earlierRows: ZoneRow[], rateRows: RateRow[]): CsvIssue[] {
  const { rowNumber, maxDistanceKm, countries } = row;
  const issues: CsvIssue[] = [];
  const addIssue = (column: string, message: string) => issues.push({ rowNumber, column, message });

  if ((maxDistanceKm === undefined) === (countries === undefined)) {
    addIssue('maxDistanceKm', 'Exactly one of maxDistanceKm and countries is required.');
  } else if (!countries && earlierRows.some((other) => other.maxDistanceKm === maxDistanceKm)) {
    addIssue('maxDistanceKm', `Another zone already ends at ${maxDistanceKm} km.`);
  }
  for (const code of countries ?? []) {
    if (code === HOME_COUNTRY || !(code === OTHER_COUNTRIES || isCountryCode(code))) {
      addIssue('countries', `"${code}" is not the code of a foreign country.`);
    } else if (earlierRows.some((other) => other.countries?.includes(code))) {
      addIssue('countries', `${code} is already in another zone.`);
    }
  }
  if (row.etaDaysMax < row.etaDaysMin) addIssue('etaDaysMax', 'Must be at least etaDaysMin.');
  for (const type of PARCEL_TYPES) {
    if (selectSteps(rateRows, row.zone, type).length > 0) continue;
    addIssue('zone', `The rates file has no ${type} rate for this zone.`);
  }
  return issues;
}

function findRateIssues(row: RateRow, rateRows: RateRow[], zoneRows: ZoneRow[]): CsvIssue[] {
  const { rowNumber } = row;
  const issues: CsvIssue[] = [];
  const addIssue = (column: string, message: string) => issues.push({ rowNumber, column, message });
  const steps = selectSteps(rateRows, row.zone, row.type);
  const lighterStep = steps[steps.indexOf(row) - 1];

  if (!zoneRows.some(({ zone }) => zone === row.zone)) {
    addIssue('zone', 'The zones file has no such zone.');
  }
  if (lighterStep && row.fee < lighterStep.fee) {
    addIssue('fee', `Is lower than the fee of the lighter step in row ${lighterStep.rowNumber}.`);
  }
  if ((row === steps.at(-1)) !== (row.extraKgFee !== undefined)) {
    addIssue('extraKgFee', 'Is required on the heaviest step of a zone and type, and only there.');
  }
  return issues;
}

function toRate(steps: RateRow[]): Rate {
  const extraKgFeeKurus = steps.at(-1)?.extraKgFee;
  if (extraKgFeeKurus === undefined) throw new Error('Expected the last step to have extraKgFee');
  return {
    steps: steps.map(({ maxWeightKg, fee }) => ({ maxWeightKg, feeKurus: fee })),
    extraKgFeeKurus,
  };
}

/** With two files in one import, a row number alone does not locate an error. */
function addFileName(error: Error, path: string): Error {
  return new Error(`${path}: ${error.message}`, { cause: error });
}

function assertNoIssues(path: string, issues: CsvIssue[]): void {
  if (issues.length > 0) throw addFileName(new CsvImportError(issues), path);
}

/** Refuses a tariff that is ambiguous, incomplete, or cheaper for a heavier parcel. */
export async function readTariffFiles(zonesPath: string, ratesPath: string): Promise<TariffZone[]> {
  const zoneRows = await readCsvFile(zonesPath, ZoneRowSchema, { uniqueColumns: ['zone'] }).catch(
    (error: Error) => Promise.reject(addFileName(error, zonesPath)),
  );
  const rateRows = await readCsvFile(ratesPath, RateRowSchema, {
    uniqueColumns: ['zone', 'type', 'maxWeightKg'],
  }).catch((error: Error) => Promise.reject(addFileName(error, ratesPath)));

  assertNoIssues(
    ratesPath,
    rateRows.flatMap((row) => findRateIssues(row, rateRows, zoneRows)),
  );
  assertNoIssues(
    zonesPath,
    zoneRows.flatMap((row, index) => findZoneIssues(row, zoneRows.slice(0, index), rateRows)),
  );
  return zoneRows.map(({ zone, maxDistanceKm, countries, etaDaysMin, etaDaysMax }) => ({
    name: zone,
    maxDistanceKm,
    countries,
    etaDaysMin,
    etaDaysMax,
    rates: {
      document: toRate(selectSteps(rateRows, zone, 'document')),
      parcel: toRate(selectSteps(rateRows, zone, 'parcel')),
    },
  }));
}
