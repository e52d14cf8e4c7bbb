import type { Page } from '@playwright/test';

import { generateTrackingNo, type ApiClient } from './api';

/** Shipments of the dev seed, which tests only read. */
export const seededNumbers = {
  outForDelivery: 'KP04821937465',
  delivered: 'RR473124829TR',
  inLocker: 'KP07730018254',
  inTransit: 'KP06193750428',
};

export function reportEvent(operator: ApiClient, trackingNo: string, code: string) {
  const events = [{ code, time: new Date().toISOString(), place: 'Ankara' }];
  return operator.post('/operator/shipments', { shipments: [{ trackingNo, events }] });
}

export async function createAcceptedShipment(operator: ApiClient) {
  const trackingNo = generateTrackingNo();
  await reportEvent(operator, trackingNo, 'EMA');
  return trackingNo;
}

/** Feeds the preview's fake camera. */
export async function scanBarcode(page: Page, content: string) {
  await page.getByLabel('Barcode content').fill(content);
  await page.keyboard.press('Enter');
}
