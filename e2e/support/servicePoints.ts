import type { Page } from '@playwright/test';

export const LOCATION_GRANTED = { 'preview.locationPermission': 'granted' };
export const LOCATION_DENIED = { 'preview.locationPermission': 'denied' };
export const MODA_ADDRESS = 'Caferağa Mah., Moda Cad. 42, 34710 Kadıköy, İstanbul';

/** A list row, by part of its address. Markers do not carry the address. */
export function getPointRow(page: Page, address: string) {
  return page.getByRole('button').filter({ hasText: address });
}
