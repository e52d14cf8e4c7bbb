import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { chooseOption, getSelectField } from './address';

export async function choosePlace(page: Page, label: string, place: string) {
  await getSelectField(page, label).click();
  await chooseOption(page, label, place);
}

/** Çankaya to Kadıköy, 2 kg, 40×40×40 cm. */
export async function fillDomesticParcel(page: Page, t: TFunction) {
  await choosePlace(page, t('fees.from'), 'Çankaya');
  await choosePlace(page, t('fees.to'), 'Kadıköy');
  await page.getByRole('textbox', { name: t('fees.weight') }).fill('2');
  for (const dimension of ['lengthCm', 'widthCm', 'heightCm'] as const) {
    const name = t(`fees.dimensions.${dimension}`);
    await page.getByRole('textbox', { name, exact: true }).fill('40');
  }
}
