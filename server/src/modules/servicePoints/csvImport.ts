import { readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { CsvImportError, parseCsv, type CsvRow } from '../../cli/csv.ts';
import { CsvDegreesSchema } from '../../cli/csvNumbers.ts';
import type { Database } from '../../database/client.ts';
import { withMessage } from '../../i18n/validationMessages.ts';
import { createLineSchema } from '../../values/text.ts';
import { MAX_PLACE_NAME_LENGTH } from '../postalCodes/addressSchemas.ts';
import { CsvPostalCodeSchema } from '../postalCodes/commands.ts';
import { ProvinceNameSchema } from '../postalCodes/schemas.ts';
import type { CliCommand } from '../serverModule.ts';
import { groupOpeningHours, parsePeriods } from './openingHours.ts';
import { ServicePointIdSchema, ServicePointTypeSchema } from './schemas.ts';
import { saveServicePoints } from './servicePoints.ts';
import { servicePoints, type ServicePointInput } from './tables.ts';

const DaySchema = z.string().transform((text, context) => {
  const periods = parsePeriods(text);
  if (periods) return periods;
  context.addIssue({
    code: 'custom',
    ...withMessage({
      en: 'Expected "closed" or separate periods in order, such as 08:30-12:30 13:30-17:00.',
      tr: '"kapalı" yazın veya saat aralıklarını sırayla girin: 08:30-12:30 13:30-17:00.',
    }),
  });
  return z.NEVER;
});

const RowSchema = z.object({
  id: ServicePointIdSchema,
  type: z.string().toLowerCase().pipe(ServicePointTypeSchema),
  name: createLineSchema(80),
  addressLine: createLineSchema(200),
  postalCode: CsvPostalCodeSchema,
  district: createLineSchema(MAX_PLACE_NAME_LENGTH),
  province: ProvinceNameSchema,
  // The extent of Türkiye, which also catches most swapped coordinates.
  lat: CsvDegreesSchema.pipe(z.number().min(35.5).max(42.5)),
  lng: CsvDegreesSchema.pipe(z.number().min(25.5).max(45)),
  monday: DaySchema,
  tuesday: DaySchema,
  wednesday: DaySchema,
  thursday: DaySchema,
  friday: DaySchema,
  saturday: DaySchema,
  sunday: DaySchema,
});

type Row = CsvRow<typeof RowSchema>;

function toInput(row: Row): ServicePointInput {
  const { monday, tuesday, wednesday, thursday, friday, saturday, sunday, rowNumber, ...point } =
    row;
  return {
    ...point,
    province: point.province.name,
    openingHours: groupOpeningHours([
      monday,
      tuesday,
      wednesday,
      thursday,
      friday,
      saturday,
      sunday,
    ]),
  };
}

/** Parcels refer to their locker by id, so that id must never come to mean another kind of point. */
function assertLockersKeepType(rows: Row[], storedPoints: { id: string; type: string }[]) {
  const lockerIds = new Set(
    storedPoints.filter(({ type }) => type === 'locker').map(({ id }) => id),
  );
  const issues = rows
    .filter(({ id, type }) => lockerIds.has(id) && type !== 'locker')
    .map(({ id, rowNumber }) => ({
      rowNumber,
      column: 'type',
      message: `${id} is a locker and cannot change its type; use a new id.`,
    }));
  if (issues.length > 0) throw new CsvImportError(issues);
}

/** Makes the rows of `csvContent` the listed points, and unlists every other point. */
export async function importServicePoints(database: Database, csvContent: Buffer) {
  const rows = parseCsv(csvContent, RowSchema, { uniqueColumns: ['id'] });
  return database.transaction(async (transaction) => {
    // Imports take turns, so that revisions commit in order. Reads and foreign keys do not wait.
    await transaction.execute(sql`lock table ${servicePoints} in share row exclusive mode`);
    const { id, type, isListed } = servicePoints;
    const storedPoints = await transaction.select({ id, type, isListed }).from(servicePoints);
    assertLockersKeepType(rows, storedPoints);

    await transaction.update(servicePoints).set({ isListed: false }).where(eq(isListed, true));
    await saveServicePoints(transaction, rows.map(toInput));

    const importedIds = new Set(rows.map((row) => row.id));
    const unlistedPoints = storedPoints.filter(
      (point) => point.isListed && !importedIds.has(point.id),
    );
    return { importedCount: rows.length, unlistedCount: unlistedPoints.length };
  });
}

export const importServicePointsCommand: CliCommand = {
  usage: 'import-service-points <file>',
  description: 'Replace the listed service points with those of a CSV file',
  async run({ database }, file) {
    const { importedCount, unlistedCount } = await importServicePoints(
      database,
      await readFile(file),
    );
    return `Imported ${importedCount} service points and unlisted ${unlistedCount}.`;
  },
};
