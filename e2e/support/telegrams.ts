import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Schemas } from '@/lib/api/types';

import { payOnBankPage } from '../../server/dev/fakeBank/payer';
import { getButton, getField } from './accounts';
import { fillAddress, KADIKOY_ADDRESS } from './address';
import type { ApiClient } from './api';
import { pressStepButton } from './steps';

type Telegram = Schemas['Telegram'];

export const SENDER = { senderName: 'Elif Yılmaz', senderPhone: '+905321234567' };
export const TELEGRAM_TEXT = 'Wishing you a lifetime of happiness together.';

type DueTime = 'tomorrow' | 'inOneHour';

/** Creates a telegram for `api`'s member or a guest, and starts its payment. */
export async function createUnpaidTelegram(api: ApiClient, due: DueTime) {
  const { today } = await api.get<Schemas['TelegramDeliveryOptions']>(
    '/telegrams/delivery-options',
  );
  const tomorrow = new Date(Date.parse(today) + 86_400_000).toISOString().slice(0, 10);
  const delivery =
    due === 'tomorrow' ? { deliverOn: tomorrow } : { deliverOn: today, deliveryHour: 'asap' };
  const { fee } = await api.post<Schemas['TelegramQuote']>('/telegrams/quote', delivery);
  const telegram = await api.post<Telegram>('/telegrams', {
    occasion: 'congratulation',
    text: TELEGRAM_TEXT,
    recipient: KADIKOY_ADDRESS,
    confirmedFee: fee,
    ...SENDER,
    ...delivery,
  });
  const session = await api.post<Schemas['PaymentSession']>('/payments', {
    purchaseKind: 'telegram',
    purchaseId: telegram.id,
    guestProof: { reference: telegram.reference, senderPhone: telegram.senderPhone },
  });
  return { telegram, session };
}

export async function createPaidTelegram(api: ApiClient, due: DueTime) {
  const { telegram, session } = await createUnpaidTelegram(api, due);
  await payOnBankPage(session.pageUrl, 'approved');
  return telegram;
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

/** Fills in the composer from its first step to the review, for delivery tomorrow. */
export async function composeTelegram(page: Page, t: TFunction) {
  const goForward = () => pressStepButton(page, t('common.continue'));
  await page.getByRole('radio', { name: t('telegrams.occasions.congratulation.name') }).click();
  await goForward();
  await getField(page, t('telegrams.message')).fill(TELEGRAM_TEXT);
  await goForward();
  await fillAddress(page, t);
  await goForward();
  await getField(page, t('telegrams.composer.senderName')).fill(SENDER.senderName);
  await getField(page, t('telegrams.senderPhone')).fill(SENDER.senderPhone);
  await goForward();
  await page.getByRole('radio', { name: t('common.tomorrow') }).click();
  await goForward();
}

export async function lookUpTelegram(
  page: Page,
  t: TFunction,
  reference: string,
  phone = SENDER.senderPhone,
) {
  await getField(page, t('telegrams.reference')).fill(reference);
  await getField(page, t('telegrams.senderPhone')).fill(phone);
  await pressButton(page, t('telegrams.lookup.submit'));
}
