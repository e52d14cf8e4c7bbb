import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { BERLIN_ADDRESS, IZMIR_ADDRESS } from '../../dev/sampleAddresses.ts';
import type { Consignment } from '../../src/modules/consignments/schemas.ts';
import { startTestServer } from '../support/testServer.ts';
import { createCounter, createSender, INTERNATIONAL, ORDER } from './support.ts';

/** The resolution of a common thermal label printer. */
const PRINTER_DPI = 203;

// By default the library downloads this file from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });
const pdfium = await PDFiumLibrary.init();

const server = await startTestServer();
await createCounter(server);
const sender = await createSender(server);

async function openLabel({ id }: Consignment) {
  const headers = { Authorization: `Bearer ${sender.token}` };
  const response = await fetch(`${server.url}/consignments/${id}/label`, { headers });
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  return pdfium.loadDocument(new Uint8Array(await response.arrayBuffer()));
}

async function readLabelText(consignment: Consignment): Promise<string> {
  return (await openLabel(consignment)).getPage(0).getText().replace(/\s+/g, ' ');
}

describe('GET /consignments/{id}/label', () => {
  it('is one A6 page', async () => {
    const document = await openLabel(await sender.create());
    expect(document.getPageCount()).toBe(1);
    const { originalWidth, originalHeight } = document.getPage(0).getOriginalSize();
    expect([originalWidth, originalHeight].map(Math.round)).toEqual([298, 420]);
  });

  it.each([
    ['domestic', {}],
    ['international', INTERNATIONAL],
  ])('has a barcode that decodes at printer resolution (%s)', async (_scope, overrides) => {
    const consignment = await sender.create(overrides);
    const { data } = await (await openLabel(consignment)).getPage(0).render({
      scale: PRINTER_DPI / 72,
      render: ({ data, width, height }) =>
        sharp(data, { raw: { width, height, channels: 4 } })
          .threshold()
          .png()
          .toBuffer(),
    });
    expect(await readBarcodes(data)).toMatchObject([
      { format: 'Code128', text: consignment.barcode },
    ]);
  });

  it('spells the addresses with their Turkish letters', async () => {
    const recipient = { ...IZMIR_ADDRESS, name: 'Çağrı Şükrü Öğüt İĞÜ' };
    expect(await readLabelText(await sender.create({ recipient }))).toContain(
      'Çağrı Şükrü Öğüt İĞÜ Alsancak Mah. Kıbrıs Şehitleri Cad. No: 17 35220 Konak/İzmir',
    );
  });

  it('spells a letter that an earlier label embedded only as part of an accented one', async () => {
    await openLabel(await sender.create({ recipient: { ...IZMIR_ADDRESS, name: 'Ĵ ŷ Ŵ' } }));
    const consignment = await sender.create({ recipient: { ...IZMIR_ADDRESS, name: 'J y W' } });
    expect(await readLabelText(consignment)).toContain('J y W');
  });

  it('carries the country, contents and value abroad', async () => {
    const text = await readLabelText(await sender.create(INTERNATIONAL));
    expect(text).toMatch(/10999 Berlin Germany.*Contents: Çini fincan.*Value: ₺1,250\.50/);
  });

  it('fits the longest address, down to its last line', async () => {
    const longText = 'WWWW '.repeat(20).trim();
    const recipient = {
      ...BERLIN_ADDRESS,
      name: longText,
      province: longText,
      district: longText,
      neighbourhood: longText,
      line: `${longText} ${longText}`,
    };
    const text = await readLabelText(await sender.create({ ...INTERNATIONAL, recipient }));
    expect(text).toContain('Germany +49 1512 3456789');
  });

  it('tells the counter whether the fee is paid', async () => {
    expect(await readLabelText(await sender.create())).toContain('Pay at branch');
    expect(await readLabelText(await sender.createPaidOrder())).toContain('Postage paid');
  });

  it('is refused for a draft', async () => {
    const { id } = await sender.create(ORDER);
    const { body } = await server.get(`/consignments/${id}/label`, { token: sender.token });
    expect(body.code).toBe('label_unavailable');
  });
});
