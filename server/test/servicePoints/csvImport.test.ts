import { beforeEach, describe, expect, it } from 'vitest';
import { importServicePoints } from '../../src/modules/servicePoints/csvImport.ts';
import { servicePoints } from '../../src/modules/servicePoints/tables.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const WORKING_DAY = '08:30-12:30 13:30-17:00';
const BRANCH = {
  id: 'B-1',
  type: 'branch',
  name: 'Akkapı',
  addressLine: 'Akkapı Mah. Şıh Cemil Cad. 5',
  postalCode: '01040',
  district: 'Seyhan',
  province: 'Adana',
  lat: '36.96',
  lng: '35.31',
  monday: WORKING_DAY,
  tuesday: WORKING_DAY,
  wednesday: WORKING_DAY,
  thursday: WORKING_DAY,
  friday: WORKING_DAY,
  saturday: 'closed',
  sunday: 'closed',
};
const LOCKER = { ...BRANCH, id: 'L-1', type: 'locker' };

const importText = (text: string) => importServicePoints(server.database, Buffer.from(text));

function importRows(...rows: (typeof BRANCH)[]) {
  const lines = [Object.keys(BRANCH), ...rows.map(Object.values)];
  return importText(lines.map((cells) => cells.map((cell) => `"${cell}"`).join()).join('\n'));
}

const listPoints = async () => (await server.get('/service-points')).body.items;

beforeEach(async () => {
  await server.database.delete(servicePoints);
});

describe('importServicePoints', () => {
  it('lists the imported points', async () => {
    await importRows(BRANCH);

    expect(await listPoints()).toMatchObject([
      {
        id: 'B-1',
        address: 'Akkapı Mah. Şıh Cemil Cad. 5, 01040 Seyhan, Adana',
        hours: 'Mon–Fri 08:30–12:30, 13:30–17:00',
      },
    ]);
  });

  it('reads a file saved by Turkish Excel like a clean one', async () => {
    await importRows(BRANCH);
    const expected = await listPoints();
    await server.database.delete(servicePoints);
    const header = Object.keys(BRANCH).join(';').toLocaleUpperCase('tr');
    const excelRow = {
      ...BRANCH,
      postalCode: '1040',
      province: 'ADANA',
      lat: '36,96',
      lng: '35,31',
    };

    await importText(`\uFEFF${header}\r\n\r\n${Object.values(excelRow).join(';')}\r\n;;;\r\n`);

    expect(await listPoints()).toEqual(expected);
  });

  it.each([
    ['id', 'B 2'],
    ['type', 'kiosk'],
    ['name', 'Two\nlines'],
    ['name', 'NUL\0'],
    ['postalCode', '340'],
    ['province', 'Atlantis'],
    ['lat', '29.02'],
    ['monday', '17:00-08:30'],
    ['sunday', ''],
  ])('names the row and column of an invalid %s and imports nothing', async (column, value) => {
    const result = importRows(LOCKER, { ...BRANCH, [column]: value });

    await expect(result).rejects.toThrow(`Row 3, column ${column}:`);
    expect(await listPoints()).toEqual([]);
  });

  it('refuses a repeated id', async () => {
    await expect(importRows(BRANCH, BRANCH)).rejects.toThrow('Row 3, column id: Repeats row 2.');
  });

  it.each(['<b>Moda</b>', '=1+1'])('keeps the name %s as text', async (name) => {
    await importRows({ ...BRANCH, name });

    expect(await listPoints()).toMatchObject([{ name }]);
  });

  it('unlists a point that the file omits', async () => {
    await importRows(BRANCH, LOCKER);
    await listPoints();

    const result = await importRows(BRANCH);

    expect(result).toEqual({ importedCount: 1, unlistedCount: 1 });
    expect(await listPoints()).toMatchObject([{ id: BRANCH.id }]);
  });

  it('keeps an unlisted locker readable, for the parcels in it', async () => {
    await importRows(LOCKER);

    await importRows(BRANCH);

    expect((await server.get(`/service-points/${LOCKER.id}`)).body.type).toBe('locker');
  });

  it('lists a point again when it returns', async () => {
    await importRows(LOCKER);
    await importRows(BRANCH);

    await importRows(LOCKER);

    expect(await listPoints()).toMatchObject([{ id: LOCKER.id }]);
  });

  it('refuses to change the type of a locker', async () => {
    await importRows(LOCKER);

    await expect(importRows({ ...LOCKER, type: 'atm' })).rejects.toThrow('Row 2, column type:');
  });

  it('ends with exactly one file after two simultaneous imports', async () => {
    await Promise.all([importRows(BRANCH), importRows(LOCKER)]);

    expect(await listPoints()).toHaveLength(1);
  });
});
