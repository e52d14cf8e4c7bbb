import { readFileSync } from 'node:fs';
import type { Locator, Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the library downloads this file from a CDN.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** Decodes every barcode that a scanner would see in a screenshot of `target`. */
export async function decodeBarcodes(target: Page | Locator) {
  const results = await readBarcodes(await target.screenshot(), { tryHarder: true });
  return results.map(({ format, text }) => ({ format, text }));
}
