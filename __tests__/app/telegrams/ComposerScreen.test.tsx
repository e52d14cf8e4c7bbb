import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import { stubPostalCodeApi, testAddress } from '@/__tests__/support/postalCodes';
import { pressStepButton } from '@/__tests__/support/steps';
import { createTelegram, testDeliveryOptions } from '@/__tests__/support/telegrams';
import { ComposerScreen } from '@/app/telegrams/composer/ComposerScreen';
import { toAddressValues } from '@/lib/address/addressForm';
import { saveDraft, setDraftPurchase } from '@/lib/drafts/draftStore';
import {
  rememberTelegram,
  useRememberedTelegramsStore,
} from '@/lib/telegrams/rememberedTelegramsStore';

const STEP_NAMES = ['occasion', 'text', 'recipient', 'sender', 'delivery', 'review'];
const telegram = createTelegram({ status: 'pending_payment' });
const { deliverAt, cancelDeadline } = telegram;
const quote = { fee: '145.00', currency: 'TRY', deliverAt, cancelDeadline };
const draftValues = {
  occasion: 'congratulation',
  text: telegram.text,
  recipient: toAddressValues(testAddress),
  senderName: 'Elif Yılmaz',
  senderPhone: '+90 532 123 45 67',
  deliverOn: '2030-01-12',
  deliveryHour: 17,
};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
const typeMessage = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Message'), text));

function renderStep(stepName: string, values = {}, options?: Parameters<typeof renderScreen>[1]) {
  saveDraft('telegram', { ...draftValues, ...values }, STEP_NAMES.indexOf(stepName));
  return renderScreen(ComposerScreen, options);
}

beforeEach(() => {
  stubPostalCodeApi();
  api.on('GET /saved-texts', { items: [] });
  api.on('GET /saved-recipients', { items: [] });
  api.on('GET /telegrams/delivery-options', testDeliveryOptions);
  api.on('POST /telegrams/quote', quote);
  api.on('POST /telegrams', telegram);
  api.on('POST /telegrams/lookup', telegram);
});

it.each(['GET /saved-texts', 'GET /saved-recipients', 'GET /telegrams/delivery-options'])(
  'sends %s on the first step',
  async (route) => {
    await renderScreen(ComposerScreen, { member: testMember });
    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  },
);

describe('text', () => {
  it('offers the texts of the chosen occasion', async () => {
    await renderStep('occasion', { text: '' });
    await userEvent.press(screen.getByRole('radio', { name: /Invitation/ }));
    await pressStepButton('Continue');
    await pressButton(/We are getting married/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(/^We are getting married/);
  });

  it('restores the typed text on Undo', async () => {
    await renderStep('text');
    await pressButton(/New baby/);
    await pressButton('Undo');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(telegram.text);
  });

  it('counts and accepts 1,000 code points', async () => {
    await renderStep('text');
    await typeMessage('🌷'.repeat(1000));
    expect(screen.getByText('1,000 / 1,000 characters')).toBeOnTheScreen();
    await pressStepButton('Continue');
    expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
  });

  it('refuses 1,001 characters', async () => {
    await renderStep('text');
    await typeMessage('a'.repeat(1001));
    await pressStepButton('Continue');
    expect(await screen.findByText(/at most 1,?000 characters/)).toBeOnTheScreen();
  });

  it('saves a member’s text under a title', async () => {
    api.on('POST /saved-texts', {});
    await renderStep('text', {}, { member: testMember });
    await pressButton('Save this text');
    await userEvent.type(await screen.findByLabelText('Title'), 'Düğün');
    await pressButton('Save');
    await screen.findByText('Text saved');
    expect(api.getRequests('POST /saved-texts')).toMatchObject([
      { body: { title: 'Düğün', body: telegram.text } },
    ]);
  });

  it('hides saved texts from a guest', async () => {
    await renderStep('text');
    expect(screen.queryByText(/Save this text|Saved texts/)).toBeNull();
  });
});

describe('recipient and sender', () => {
  it('fills in a saved recipient, offering only those in Türkiye', async () => {
    const items = [
      { id: '1', address: { ...testAddress, name: 'Can Öztürk' } },
      { id: '2', address: { ...testAddress, name: 'Deniz Şahin', country: 'DE' } },
    ];
    api.on('GET /saved-recipients', { items });
    await renderStep('recipient', {}, { member: testMember });
    await pressButton('Can Öztürk');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Can Öztürk');
    expect(screen.queryByText('Deniz Şahin')).toBeNull();
  });

  it('prefills the sender from the profile', async () => {
    await renderStep('sender', { senderName: '' }, { member: testMember });
    expect(screen.getByLabelText('Sender’s name')).toHaveDisplayValue(testMember.name);
  });
});

describe('delivery', () => {
  it('offers only the hours still ahead today, and falls back to as soon as possible', async () => {
    await renderStep('delivery');
    await userEvent.press(await screen.findByRole('radio', { name: /Today/ }));
    expect(screen.queryByRole('radio', { name: '17:00' })).toBeNull();
    expect(screen.getByRole('radio', { name: /Around 20:20/ })).toBeChecked();
  });

  it('takes a date from the calendar', async () => {
    await renderStep('delivery');
    await pressButton(/^Delivery date/);
    await act(async () => fireEvent(screen.getByTestId('datePicker'), 'change', '2030-02-14'));
    expect(screen.getByRole('button', { name: /Delivery date: Thu 14 Feb/ })).toBeOnTheScreen();
  });
});

describe('review', () => {
  it('creates the telegram at the fee shown', async () => {
    await renderStep('review');
    await pressButton('Pay ₺145.00');
    await screen.findByRole('button', { name: 'Pay ₺145.00 by card' });
    expect(api.getRequests('POST /telegrams')[0]?.body).toEqual({
      ...draftValues,
      recipient: testAddress,
      senderPhone: '+905321234567',
      confirmedFee: '145.00',
    });
  });

  it('remembers a guest’s reference before the payment', async () => {
    await renderStep('review');
    await pressButton('Pay ₺145.00');
    await screen.findByRole('button', { name: 'Pay ₺145.00 by card' });
    expect(useRememberedTelegramsStore.getState().telegrams).toMatchObject([
      { reference: telegram.reference },
    ]);
  });

  it('creates a new telegram when the replayed one has timed out', async () => {
    api.on('POST /telegrams/lookup', { ...telegram, status: 'failed' });
    await renderStep('review');
    await pressButton('Pay ₺145.00');
    await screen.findByRole('button', { name: 'Pay ₺145.00 by card' });
    const keys = api
      .getRequests('POST /telegrams')
      .map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys).size).toBe(2);
  });

  it('shows the new fee when it has changed', async () => {
    await renderStep('review');
    await screen.findByRole('button', { name: 'Pay ₺145.00' });
    api.on('POST /telegrams', createProblem(409, 'price_changed'));
    api.on('POST /telegrams/quote', { ...quote, fee: '160.00' });
    await pressButton('Pay ₺145.00');
    expect(await screen.findByRole('button', { name: 'Pay ₺160.00' })).toBeOnTheScreen();
  });

  it('opens the step of a field that the server refuses', async () => {
    const errors = [{ field: 'senderPhone', message: 'Enter a valid phone number.' }];
    api.on('POST /telegrams', createProblem(400, 'validation_failed', { errors }));
    await renderStep('review');
    await pressButton('Pay ₺145.00');
    expect(await screen.findByText('Enter a valid phone number.')).toBeOnTheScreen();
    expect(screen.getByText('Who is it from?')).toBeOnTheScreen();
  });

  it('asks for a new time when the chosen one has passed', async () => {
    const errors = [{ field: 'deliverOn', message: 'This date has passed.' }];
    api.on('POST /telegrams/quote', createProblem(400, 'validation_failed', { errors }));
    await renderStep('review');
    await pressButton('Choose a new time');
    expect(await screen.findByRole('radio', { name: /Tomorrow/ })).toBeOnTheScreen();
  });

  it('warns when the telegram could not be cancelled', async () => {
    api.on('POST /telegrams/quote', { ...quote, cancelDeadline: null });
    await renderStep('review');
    expect(await screen.findByText(/can’t be cancelled/)).toBeOnTheScreen();
  });

  it('disables Pay offline', async () => {
    await renderStep('review', {}, { isOffline: true });
    expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
  });
});

describe('a draft that was edited after a submit', () => {
  const DISCARD_ROUTE = 'POST /telegrams/{id}/discard';
  const outdatedProof = { reference: 'TG3HW6PC9RNE', senderPhone: '+905321234567' };
  const listRememberedIds = () =>
    useRememberedTelegramsStore.getState().telegrams.map(({ id }) => id);

  async function submitEditedDraft() {
    saveDraft('telegram', { ...draftValues, text: 'First version' });
    setDraftPurchase('telegram', 'outdated-id');
    rememberTelegram({ id: 'outdated-id', ...outdatedProof });
    await renderStep('review');
    await pressButton('Pay ₺145.00');
    await screen.findByRole('button', { name: 'Pay ₺145.00 by card' });
  }

  it('discards the outdated telegram', async () => {
    api.on(DISCARD_ROUTE, null);
    await submitEditedDraft();
    await waitFor(() => expect(listRememberedIds()).toEqual([telegram.id]));
    expect(api.getRequests(DISCARD_ROUTE)).toMatchObject([{ body: { guestProof: outdatedProof } }]);
  });

  it('keeps the outdated telegram if it was paid meanwhile', async () => {
    api.on(DISCARD_ROUTE, createProblem(409, 'telegram_not_cancellable'));
    await submitEditedDraft();
    expect(api.getRequests(DISCARD_ROUTE)).toHaveLength(1);
    expect(listRememberedIds()).toEqual([telegram.id, 'outdated-id']);
  });
});
