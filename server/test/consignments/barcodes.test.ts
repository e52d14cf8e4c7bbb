import { describe, expect, it, vi } from 'vitest';
import { calculateS10CheckDigit } from '../../src/modules/consignments/barcodes.ts';
import { generateDigits } from '../../src/values/secrets.ts';
import { createShipment } from '../support/fixtures.ts';
import { startTestServer } from '../support/testServer.ts';
import { createCounter, createSender, INTERNATIONAL } from './support.ts';

vi.mock('../../src/values/secrets.ts', { spy: true });

const server = await startTestServer();
await createCounter(server);

describe('calculateS10CheckDigit', () => {
  it.each([
    ['47312482', 9],
    ['00000000', 5],
    ['00060000', 0],
  ])('gives %s the digit %i', (serialNumber, expectedDigit) => {
    expect(calculateS10CheckDigit(serialNumber)).toBe(expectedDigit);
  });
});

describe('reserveBarcode', () => {
  it('draws again when a shipment already has the number', async () => {
    await createShipment(server, { trackingNo: 'CT473124829TR' });
    const sender = await createSender(server);
    vi.mocked(generateDigits).mockReturnValueOnce('47312482').mockReturnValueOnce('12345678');
    expect((await sender.create(INTERNATIONAL)).barcode).toBe('CT123456785TR');
  });
});
