import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { foldForSearch } from '../i18n/turkishText.ts';
import { describeIssues, validationMessages } from '../i18n/validationMessages.ts';
import { findUnstorableText } from '../values/text.ts';

const MAX_REPORTED_ISSUE_COUNT = 50;
/** What decoding leaves in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface CsvIssue {
  /** As a spreadsheet shows it: the header is row 1. */
  rowNumber: number;
  column: string;
  message: string;
}

export class CsvImportError extends Error {
  constructor(readonly issues: CsvIssue[]) {
    const lines = issues
      .slice(0, MAX_REPORTED_ISSUE_COUNT)
      .map(({ rowNumber, column, message }) => `Row ${rowNumber}, column ${column}: ${message}`);
    super([`Nothing was imported. Errors: ${issues.length}`, ...lines].join('\n'));
  }
}

export type CsvRow<Schema extends z.ZodObject> = z.output<Schema> & { rowNumber: number };

interface CsvOptions<Schema extends z.ZodObject> {
  /** Columns whose combined values must differ in every row. */
  uniqueColumns?: (keyof z.output<Schema> & string)[];
}

/** Makes `Postal Code`, `POSTAL_CODE` and `postalCode` equal. */
const normalizeHeader = (header: string) => foldForSearch(header).replace(/[ _-]/g, '');

/** Copied text brings no-break spaces and decomposed letters, which look equal but do not match. */
const normalizeCell = (cell: string) => cell.normalize().replaceAll('\u00A0', ' ').trim();

/** Returns the non-empty rows. Turkish Excel separates cells with `;`. */
function splitRecords(content: Buffer) {
  const text = new TextDecoder().decode(content);
  const records = parse(text, {
    delimiter: /[;,\t]/.exec(text)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    // Excel's `sep=;` line names the delimiter and is not a row of the sheet.
    from_line: /^sep=./i.test(text) ? 2 : 1,
    relax_column_count: true,
    relax_quotes: true,
  });
  return records
    .map((cells, index) => ({ cells: cells.map(normalizeCell), rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some(Boolean));
}

function findColumnIndexes(rowSchema: z.ZodObject, headerCells: string[], rowNumber: number) {
  const headers = headerCells.map(normalizeHeader);
  const knownHeaders = Object.keys(rowSchema.shape).map(normalizeHeader);
  // An unknown header may be a misspelled optional column, whose values would be lost.
  const hasUnknownHeader = headers.some((header) => header && !knownHeaders.includes(header));
  const missingMessage = `The header has no such column. It must be the first row, which reads: ${headerCells.join(', ')}`;
  const issues: CsvIssue[] = [];

  const columns = Object.entries(rowSchema.shape).map(([column, schema]) => {
    const index = headers.indexOf(normalizeHeader(column));
    const isRequired = hasUnknownHeader || !z.safeParse(schema, undefined).success;
    if (index === -1 && isRequired) issues.push({ rowNumber, column, message: missingMessage });
    if (index !== headers.lastIndexOf(normalizeHeader(column))) {
      issues.push({ rowNumber, column, message: 'The header has this column twice.' });
    }
    return { column, index };
  });
  if (issues.length > 0) throw new CsvImportError(issues);
  return columns;
}

/**
 * Validates every row against `rowSchema`, whose keys are the column names; an empty cell is
 * `undefined`. Throws a `CsvImportError` with the issues of all rows.
 */
export function parseCsv<Schema extends z.ZodObject>(
  content: Buffer,
  rowSchema: Schema,
  { uniqueColumns }: CsvOptions<Schema> = {},
): CsvRow<Schema>[] {
  const [header, ...records] = splitRecords(content);
  if (!header || records.length === 0) throw new Error('The file has no rows below its header.');
  const columns = findColumnIndexes(rowSchema, header.cells, header.rowNumber);
  const rows: CsvRow<Schema>[] = [];
  const issues: CsvIssue[] = [];
  const rowNumbersByKey = new Map<string, number>();

  for (const { cells, rowNumber } of records) {
    const addIssue = (column: string, message: string) =>
      issues.push({ rowNumber, column, message });
    // An unquoted decimal comma in a comma-separated file shifts every later cell.
    if (cells.slice(header.cells.length).some(Boolean)) {
      addIssue(String(header.cells.length + 1), 'The row has more cells than the header.');
      continue;
    }
    const values = Object.fromEntries(
      columns.map(({ column, index }) => [column, cells[index] || undefined]),
    );
    const undecodedColumn = columns.find(({ index }) =>
      cells[index]?.includes(REPLACEMENT_CHARACTER),
    );
    if (undecodedColumn) {
      addIssue(undecodedColumn.column, 'The text is not UTF-8. Save the file as "CSV UTF-8".');
      continue;
    }
    const unstorablePath = findUnstorableText(values);
    if (unstorablePath) addIssue(unstorablePath.join(), validationMessages.invalidCharacters.en);

    const result = rowSchema.safeParse(values);
    if (!result.success) {
      const messages = Object.entries(describeIssues(result.error.issues));
      for (const [column, text] of messages) addIssue(column, text.en);
      continue;
    }
    rows.push({ ...result.data, rowNumber });

    if (!uniqueColumns) continue;
    const key = JSON.stringify(uniqueColumns.map((column) => result.data[column]));
    const firstRowNumber = rowNumbersByKey.get(key);
    if (firstRowNumber) addIssue(uniqueColumns.join(', '), `Repeats row ${firstRowNumber}.`);
    else rowNumbersByKey.set(key, rowNumber);
  }

  if (issues.length > 0) throw new CsvImportError(issues);
  return rows;
}

export async function readCsvFile<Schema extends z.ZodObject>(
  path: string,
  rowSchema: Schema,
  options?: CsvOptions<Schema>,
): Promise<CsvRow<Schema>[]> {
  return parseCsv(await readFile(path), rowSchema, options);
}
