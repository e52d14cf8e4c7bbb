import { beforeEach, describe, expect, it } from 'vitest';
import { importPricesCommand } from '../../src/modules/fees/commands.ts';
import { servicePrices } from '../../src/modules/fees/tables.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { toTurkishExcel, writeTemporaryFile } from '../support/files.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const PRICES = 'service,fee\ntelegram,160.5';

async function importPrices(content: string) {
  const path = await writeTemporaryFile('prices.csv', content);
  return importPricesCommand.run(server.dependencies, path);
}

const requestPrice = async (service: string) => (await server.get(`/fees/prices/${service}`)).body;

beforeEach(() => installSampleTariffs(server));

describe('GET /fees/prices/{service}', () => {
  it('refuses to quote a price that was never imported', async () => {
    await server.database.delete(servicePrices);
    expect(await requestPrice('telegram')).toMatchObject({
      status: 503,
      code: 'tariff_unavailable',
    });
  });

  it('refuses an unknown service', async () => {
    expect(await requestPrice('pigeon')).toMatchObject({ status: 400 });
  });
});

describe('import-prices', () => {
  it.each([
    ['a clean file', PRICES],
    ['a Turkish Excel file', toTurkishExcel(PRICES)],
  ])('sets a price from %s', async (_description, content) => {
    await importPrices(content);
    expect(await requestPrice('telegram')).toEqual({ fee: '160.50', currency: 'TRY' });
  });

  it('keeps the prices that the file does not mention', async () => {
    await importPrices(PRICES);
    expect(await requestPrice('shop_shipping')).toMatchObject({ fee: '59.90' });
  });

  it.each([
    ['pigeon,10', 'service'],
    ['telegram,0', 'fee'],
    ['telegram,1.250', 'fee'],
  ])('imports nothing from a file with the row %s', async (row, column) => {
    await expect(importPrices(`service,fee\nshop_shipping,0\n${row}`)).rejects.toThrow(
      `Row 3, column ${column}:`,
    );
    expect(await requestPrice('shop_shipping')).toMatchObject({ fee: '59.90' });
  });
});
