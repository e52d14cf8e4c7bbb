import { describe, expect, it } from 'vitest';
import { loadHolidays } from '../../src/modules/fees/businessDays.ts';
import { importHolidaysCommand } from '../../src/modules/fees/commands.ts';
import { loadPublicHolidays } from '../../src/modules/fees/holidays.ts';
import { toTurkishExcel, writeTemporaryFile } from '../support/files.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function importHolidays(content: string) {
  const path = await writeTemporaryFile('holidays.csv', content);
  return importHolidaysCommand.run(server.dependencies, path);
}

async function listHolidays(year: string) {
  const dates = await loadHolidays(server.database, `${year}-01-01`);
  return [...dates].filter((date) => date.startsWith(year));
}

describe('import-holidays', () => {
  it('replaces the years in the file and keeps the others', async () => {
    const expectedDates = await listHolidays('2028');

    await importHolidays('date\n2027-01-01\n2027-06-01');

    expect(await listHolidays('2027')).toEqual(['2027-01-01', '2027-06-01']);
    expect(await listHolidays('2028')).toEqual(expectedDates);
  });

  it('reads the dates of a Turkish Excel file', async () => {
    await importHolidays(toTurkishExcel('date,name\n1.01.2031,Yılbaşı\n23.04.2031,Bayram'));

    expect(await listHolidays('2031')).toEqual(['2031-01-01', '2031-04-23']);
  });

  it('imports nothing from a file with an impossible date', async () => {
    await expect(importHolidays('date\n2032-01-01\n30.02.2032')).rejects.toThrow(
      'Row 3, column date:',
    );

    expect(await listHolidays('2032')).toEqual([]);
  });

  it('is not undone by the next start', async () => {
    await importHolidays('date\n2029-01-01');

    await loadPublicHolidays(server.dependencies);

    expect(await listHolidays('2029')).toEqual(['2029-01-01']);
  });
});
