import { screen } from '@testing-library/react-native';

import { senderAddress } from '@/__tests__/support/consignments';
import { pressButton } from '@/__tests__/support/forms';
import { testAddress } from '@/__tests__/support/postalCodes';
import {
  openForm,
  parcel,
  RECIPIENT_STEP_INDEX,
  saveFilledDraft,
  stubSendingApi,
} from '@/__tests__/support/sendParcel';
import { getDraft } from '@/lib/drafts/draftStore';

const CANKAYA = { province: 'Ankara', district: 'Çankaya' };
const BESIKTAS = { province: 'İstanbul', district: 'Beşiktaş' };
const prefill = {
  origin: CANKAYA,
  destination: { country: 'TR', province: 'İstanbul', district: 'Kadıköy' },
  parcel,
};
const prefillToBesiktas = { ...prefill, destination: { country: 'TR', ...BESIKTAS } };

beforeEach(stubSendingApi);

describe('without a draft, the fee calculator’s values', () => {
  it('fill in the destination and the parcel, and keep a sender in that district', async () => {
    await openForm(prefill);

    expect(await screen.findByDisplayValue(senderAddress.line)).toBeOnTheScreen();
    expect(getDraft('consignment')?.values).toMatchObject({
      recipient: prefill.destination,
      parcel,
    });
  });

  it('drop a last address in another district', async () => {
    await openForm({ ...prefill, origin: BESIKTAS });

    expect(await screen.findByRole('button', { name: 'District: Beşiktaş' })).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(senderAddress.line)).toBeNull();
  });
});

describe('with a draft, the fee calculator’s values', () => {
  beforeEach(() => saveFilledDraft(RECIPIENT_STEP_INDEX));

  it('leave its address if the member declines', async () => {
    await openForm(prefillToBesiktas);

    await pressButton('Keep it as it is');

    expect(await screen.findByDisplayValue(testAddress.line)).toBeOnTheScreen();
  });

  it('replace its address if the member confirms', async () => {
    await openForm(prefillToBesiktas);

    await pressButton('Update draft');

    expect(getDraft('consignment')?.values).toMatchObject({ recipient: { ...BESIKTAS, line: '' } });
  });

  it('need a confirmation for another weight', async () => {
    await openForm({ ...prefill, parcel: { ...parcel, weightKg: '9' } });

    expect(await screen.findByText('Update your draft?')).toBeOnTheScreen();
  });

  it('need no confirmation if they replace nothing', async () => {
    await openForm(prefill);

    expect(await screen.findByText('Who is sending?')).toBeOnTheScreen();
  });
});
