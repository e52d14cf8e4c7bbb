import { beforeEach, describe, expect, it } from 'vitest';
import { importTariffCommand } from '../../src/modules/fees/commands.ts';
import { tariffZones } from '../../src/modules/fees/tables.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { toTurkishExcel, writeTemporaryFile } from '../support/files.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const ZONES = `zone,maxDistanceKm,countries,etaDaysMin,etaDaysMax
home,2500,,1,4
europe,,DE FR,5,9`;

const RATES = `zone,type,maxWeightKg,fee,extraKgFee
home,document,0.5,30.25,20
home,parcel,5,80.5,10.75
home,parcel,1.5,50,
europe,document,1,300,200
europe,parcel,1,500,150`;

async function importTariff(zones: string, rates: string) {
  const zonesPath = await writeTemporaryFile('zones.csv', zones);
  const ratesPath = await writeTemporaryFile('rates.csv', rates);
  return importTariffCommand.run(server.dependencies, zonesPath, ratesPath);
}

const readTariff = () => server.database.select().from(tariffZones).orderBy(tariffZones.name);

async function requestEstimate(destination: { country: string; province?: string }) {
  const scope = destination.country === 'TR' ? 'domestic' : 'international';
  const origin = { country: 'TR', province: 'Edirne' };
  const parcel = { type: 'parcel', weightKg: 6, lengthCm: 1, widthCm: 1, heightCm: 1 };
  const { body } = await server.post('/fees/estimate', {
    body: { scope, origin, destination, ...parcel },
  });
  return body;
}

beforeEach(() => installSampleTariffs(server));

describe('import-tariff', () => {
  it('prices the next estimate', async () => {
    await importTariff(ZONES, RATES);

    expect(await requestEstimate({ country: 'TR', province: 'Hakkari' })).toMatchObject({
      fee: '91.25',
      etaDaysMin: 1,
      etaDaysMax: 4,
    });
  });

  it('stops serving a country that no zone lists', async () => {
    await importTariff(ZONES, RATES);

    expect(await requestEstimate({ country: 'JP' })).toMatchObject({
      status: 422,
      code: 'destination_not_served',
    });
  });

  it('reads Turkish Excel files as it reads clean ones', async () => {
    await importTariff(ZONES, RATES);
    const expectedTariff = await readTariff();
    await installSampleTariffs(server);

    await importTariff(toTurkishExcel(ZONES), toTurkishExcel(RATES));

    expect(await readTariff()).toEqual(expectedTariff);
  });

  it.each([
    ['a fee that falls as weight grows', 'home,parcel,3,49,', 'fee'],
    ['a fee of zero', 'home,parcel,1,0,', 'fee'],
    ['a heaviest step without a per-kilogram fee', 'home,parcel,9,99,', 'extraKgFee'],
    ['a negative per-kilogram fee', 'home,parcel,9,99,-1', 'extraKgFee'],
    ['a repeated step', 'home,parcel,1.5,50,', 'zone, type, maxWeightKg'],
    ['an unknown zone', 'moon,parcel,1,99,9', 'zone'],
    ['an unknown type', 'home,pallet,1,99,9', 'type'],
  ])('refuses %s', async (_description, row, column) => {
    await expect(importTariff(ZONES, `${RATES}\n${row}`)).rejects.toThrow(
      new RegExp(`rates\\.csv: [^]*Row 7, column ${column}:`),
    );
  });

  it.each([
    ['a zone without rates', 'asia,,JP,5,9', 'zone'],
    ['a zone without coverage', 'asia,,,5,9', 'maxDistanceKm'],
    ['a repeated distance', 'far,2500,,5,9', 'maxDistanceKm'],
    ['a country in two zones', 'west,,FR,5,9', 'countries'],
    ['an unknown country', 'asia,,ZZ,5,9', 'countries'],
    ['a reversed delivery range', 'asia,,JP,9,5', 'etaDaysMax'],
  ])('refuses %s', async (_description, row, column) => {
    await expect(importTariff(`${ZONES}\n${row}`, RATES)).rejects.toThrow(
      new RegExp(`zones\\.csv: [^]*Row 4, column ${column}:`),
    );
  });

  it('keeps the current tariff when it refuses a file', async () => {
    const expectedTariff = await readTariff();

    await expect(importTariff(ZONES, `${RATES}\nhome,parcel,3,49,`)).rejects.toThrow();

    expect(await readTariff()).toEqual(expectedTariff);
  });
});
