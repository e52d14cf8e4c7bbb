import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api/types';

import { getButton, getField } from './accounts';
import { KADIKOY_ADDRESS } from './address';
import type { ApiClient } from './api';
import { pressStepButton } from './steps';

export const CANKAYA_ADDRESS = {
  name: 'Ayşe Yılmaz',
  phone: '+905321234567',
  country: 'TR',
  province: 'Ankara',
  district: 'Çankaya',
  neighbourhood: 'Kızılay Mah.',
  line: 'Menekşe Sok. No: 8 D: 3',
  postalCode: '06420',
};

/** Creates a pre-acceptance from Çankaya to Kadıköy for `api`'s member. */
export function createPreAcceptance(api: ApiClient) {
  return api.post<Schemas['Consignment']>('/consignments', {
    kind: 'pre_acceptance',
    sender: CANKAYA_ADDRESS,
    recipient: KADIKOY_ADDRESS,
    type: 'parcel',
    weightKg: 2,
    dims: { lengthCm: 30, widthCm: 20, heightCm: 10 },
    confirmedFee: '124.50',
  });
}

/** Registers a member who has sent a parcel before and has saved its recipient. */
export async function createReturningSender(api: ApiClient) {
  const member = await api.registerMember();
  const memberApi = api.withToken(member.token);
  await memberApi.post('/saved-recipients', { address: KADIKOY_ADDRESS });
  return { member, memberApi, consignment: await createPreAcceptance(memberApi) };
}

export async function listConsignments(api: ApiClient) {
  return (await api.get<{ items: Schemas['Consignment'][] }>('/consignments')).items;
}

/** From a returning sender's first step to the review of a small 2 kg parcel. */
export async function fillUntilReview(page: Page, t: TFunction) {
  const goForward = () => pressStepButton(page, t('common.continue'));
  await goForward();
  await getButton(page, KADIKOY_ADDRESS.name).click();
  await goForward();
  await getField(page, t('fees.weight')).fill('2');
  await page.getByRole('radio', { name: t('fees.presets.small') }).click();
  await goForward();
}

/** Chooses courier pickup on the review, and opens the payment sheet. */
export async function orderPickup(page: Page, t: TFunction) {
  await page.getByRole('radio', { name: t('consignments.handovers.order') }).click();
  await page.getByRole('button', { name: /₺169[.,]50/ }).click();
}
