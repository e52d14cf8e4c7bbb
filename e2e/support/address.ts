import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export const KADIKOY_ADDRESS = {
  name: 'Zeynep Kaya',
  phone: '+905331234567',
  country: 'TR',
  province: 'İstanbul',
  district: 'Kadıköy',
  neighbourhood: 'Caferağa Mah.',
  line: 'Moda Cad. No: 42 D: 5',
  postalCode: '34710',
};

export const BERLIN_ADDRESS = {
  name: 'Deniz Şahin',
  phone: '+4915123456789',
  country: 'DE',
  province: '',
  district: 'Berlin',
  neighbourhood: '',
  line: 'Oranienstraße 25',
  postalCode: '10999',
};

/** A select field's name is its label, followed by its value once it has one. */
export function getSelectField(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) });
}

/** Chooses in the open, searchable picker that has this `title`. */
export async function chooseOption(page: Page, title: string, searchText: string) {
  const sheet = page.getByRole('dialog', { name: title, exact: true });
  await sheet.getByRole('textbox').fill(searchText);
  await sheet.getByRole('radio', { name: searchText }).first().click();
  await sheet.waitFor({ state: 'detached' });
}

const fillField = (page: Page, label: string, text: string) =>
  page.getByRole('textbox', { name: label, exact: true }).fill(text);

export async function chooseRegion(page: Page, t: TFunction, province: string, district: string) {
  await getSelectField(page, t('address.province')).click();
  await chooseOption(page, t('address.province'), province);
  await chooseOption(page, t('address.district'), district);
}

export async function fillAddress(page: Page, t: TFunction, address = KADIKOY_ADDRESS) {
  await fillField(page, t('common.fullName'), address.name);
  await fillField(page, t('common.phone'), address.phone);
  await chooseRegion(page, t, address.province, address.district);
  await chooseOption(page, t('address.neighbourhood'), address.neighbourhood);
  await fillField(page, t('address.line'), address.line);
}

/** `countryName` is Germany in the app's language. */
export async function fillBerlinAddress(page: Page, t: TFunction, countryName = 'Germany') {
  await getSelectField(page, t('address.country')).click();
  await chooseOption(page, t('address.country'), countryName);
  await fillField(page, t('common.fullName'), BERLIN_ADDRESS.name);
  await fillField(page, t('common.phone'), BERLIN_ADDRESS.phone);
  await fillField(page, t('address.line'), BERLIN_ADDRESS.line);
  await fillField(page, t('address.city'), BERLIN_ADDRESS.district);
  await fillField(page, t('address.postalCode'), BERLIN_ADDRESS.postalCode);
}
