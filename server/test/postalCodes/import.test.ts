import { describe, expect, it } from 'vitest';
import { importPostalCodesCommand } from '../../src/modules/postalCodes/commands.ts';
import { loadNationalList } from '../../src/modules/postalCodes/nationalList.ts';
import { toTurkishExcel, writeTemporaryFile } from '../support/files.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const HEADER = 'province,district,neighbourhood,code';

async function importCsv(content: string) {
  const path = await writeTemporaryFile('codes.csv', content);
  return importPostalCodesCommand.run(server.dependencies, path);
}

async function listCodes(province: string) {
  return (await server.get(`/postal-codes?province=${province}`)).body.items;
}

describe('import-postal-codes', () => {
  it('replaces a province that the server has already served, in Turkish order', async () => {
    await listCodes('Van');

    await importCsv(`${HEADER}\nVan,Tuşba,Dere Mah.,65002\nVAN,Tuşba,Çay  Mah.,65001`);

    expect(await listCodes('Van')).toEqual([
      { province: 'Van', district: 'Tuşba', neighbourhood: 'Çay Mah.', code: '65001' },
      { province: 'Van', district: 'Tuşba', neighbourhood: 'Dere Mah.', code: '65002' },
    ]);
  });

  it('keeps the provinces that the file does not mention', async () => {
    const expectedRows = await listCodes('Rize');

    await importCsv(`${HEADER}\nVan,Tuşba,Dere Mah.,65002`);

    expect(await listCodes('Rize')).toEqual(expectedRows);
  });

  it('reads a Turkish Excel file, and restores the leading zero', async () => {
    await importCsv(toTurkishExcel(`${HEADER}\nAdana,Seyhan,Akkapı Mah.,1040`));

    expect(await listCodes('Adana')).toEqual([
      { province: 'Adana', district: 'Seyhan', neighbourhood: 'Akkapı Mah.', code: '01040' },
    ]);
  });

  it.each([
    ['Atlantis,Merkez,Yeni Mah.,14100', 'province'],
    ['Bolu,,Yeni Mah.,14100', 'district'],
    ['Bolu,Merkez,Yeni Mah.,141', 'code'],
    ['Bolu,Merkez,Yeni Mah.,34100', 'code'],
    ['Bolu,Merkez,Eski Mah.,14200', 'province, district, neighbourhood'],
  ])('imports nothing from a file with the row %s', async (row, column) => {
    const expectedRows = await listCodes('Bolu');

    await expect(importCsv(`${HEADER}\nBolu,Merkez,Eski Mah.,14100\n${row}`)).rejects.toThrow(
      `Row 3, column ${column}:`,
    );

    expect(await listCodes('Bolu')).toEqual(expectedRows);
  });

  it('is not undone by the next start', async () => {
    await importCsv(`${HEADER}\nVan,Tuşba,Dere Mah.,65002`);

    await loadNationalList(server.dependencies);

    expect(await listCodes('Van')).toHaveLength(1);
  });
});
