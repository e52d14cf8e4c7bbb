import { beforeEach, describe, expect, it } from 'vitest';
import { tariffZones } from '../../src/modules/fees/tables.ts';
import { installSampleTariffs } from '../support/fees.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const SMALLEST_SIZE = { lengthCm: 1, widthCm: 1, heightCm: 1 };

function requestEstimate(overrides: object = {}) {
  return server.post('/fees/estimate', {
    body: {
      scope: 'domestic',
      origin: { country: 'TR', province: 'Ankara', district: 'Çankaya' },
      destination: { country: 'TR', province: 'İstanbul', district: 'Kadıköy' },
      type: 'parcel',
      weightKg: 2,
      lengthCm: 40,
      widthCm: 40,
      heightCm: 40,
      ...overrides,
    },
  });
}

beforeEach(() => installSampleTariffs(server));

describe('POST /fees/estimate', () => {
  it('charges 2 kg in a 40 cm cube as 21.33 kg', async () => {
    const { body } = await requestEstimate();
    expect(body).toEqual({
      fee: '412.50',
      currency: 'TRY',
      volumetricWeightKg: 21.33,
      chargeableWeightKg: 21.33,
      etaDaysMin: 2,
      etaDaysMax: 3,
      etaDateMin: '2027-01-13',
      etaDateMax: '2027-01-14',
    });
  });

  it.each([
    [0.04, '98.00'],
    [1, '98.00'],
    [1.01, '124.50'],
    [10, '232.50'],
    [10.01, '247.50'],
    [11, '247.50'],
  ])('charges an actual weight of %d kg at %s', async (weightKg, fee) => {
    const { body } = await requestEstimate({ ...SMALLEST_SIZE, weightKg });
    expect(body).toMatchObject({ fee, chargeableWeightKg: weightKg });
  });

  it('prices the largest box with the open per-kilogram rate', async () => {
    const { body } = await requestEstimate({ lengthCm: 150, widthCm: 150, heightCm: 150 });
    expect(body).toMatchObject({ chargeableWeightKg: 1125, fee: '16957.50' });
  });

  it('uses the document rate for a document', async () => {
    const { body } = await requestEstimate({ ...SMALLEST_SIZE, type: 'document', weightKg: 0.1 });
    expect(body.fee).toBe('52.00');
  });

  it.each([
    ['Ankara', '92.00'],
    ['izmir', '124.50'],
    ['Van', '156.00'],
  ])('selects the distance band from Ankara to %s', async (province, fee) => {
    const destination = { country: 'TR', province };
    const { body } = await requestEstimate({ ...SMALLEST_SIZE, destination });
    expect(body.fee).toBe(fee);
  });

  it.each([
    ['GR', '720.00'],
    ['DE', '940.00'],
    ['JP', '1420.00'],
  ])('selects the zone of %s', async (country, fee) => {
    const route = { scope: 'international', destination: { country } };
    const { body } = await requestEstimate({ ...SMALLEST_SIZE, ...route });
    expect(body.fee).toBe(fee);
  });

  it("counts from Istanbul's date after its midnight", async () => {
    server.clock.set('2027-01-11T21:30:00Z');
    expect((await requestEstimate()).body.etaDateMin).toBe('2027-01-14');
  });

  it('counts from handoverDate and skips holidays', async () => {
    const { body } = await requestEstimate({ handoverDate: '2027-03-08' });
    expect(body).toMatchObject({ etaDateMin: '2027-03-15', etaDateMax: '2027-03-16' });
  });

  it.each([
    ['weightKg', { weightKg: 0.009 }],
    ['weightKg', { weightKg: 30.01 }],
    ['lengthCm', { lengthCm: 0.9 }],
    ['heightCm', { heightCm: 151 }],
    ['origin.country', { origin: { country: 'DE' } }],
    ['origin.province', { origin: { country: 'TR' } }],
    ['destination.province', { destination: { country: 'TR', province: 'Atlantis' } }],
    ['destination.country', { destination: { country: 'DE' } }],
    ['destination.country', { scope: 'international' }],
  ])('reports %s for %j', async (field, overrides) => {
    const { status, body } = await requestEstimate(overrides);
    expect({ status, errors: body.errors }).toMatchObject({ status: 400, errors: [{ field }] });
  });

  it('refuses to quote without a tariff', async () => {
    await server.database.delete(tariffZones);
    expect((await requestEstimate()).body).toMatchObject({
      status: 503,
      code: 'tariff_unavailable',
    });
  });
});
