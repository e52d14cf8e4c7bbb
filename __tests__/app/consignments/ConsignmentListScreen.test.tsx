import { screen } from '@testing-library/react-native';

import { api, createProblem, renderScreen, testMember } from '@/__tests__/support';
import {
  createConsignment,
  draftOrder,
  paidOrder,
  stubConsignmentList,
} from '@/__tests__/support/consignments';
import { pressButton } from '@/__tests__/support/forms';
import { stubPostalCodeApi } from '@/__tests__/support/postalCodes';
import { ConsignmentListScreen } from '@/app/consignments/ConsignmentListScreen';

const openList = () => renderScreen(ConsignmentListScreen, { member: testMember });

beforeEach(stubPostalCodeApi);

it.each([
  ['Ready to send', createConsignment()],
  ['Pickup booked', paidOrder],
  ['Unpaid', draftOrder],
  ['Accepted', createConsignment({ status: 'accepted' })],
  ['Cancelled', createConsignment({ status: 'cancelled' })],
  ['Expired', createConsignment({ status: 'expired' })],
])('shows the status %s', async (label, consignment) => {
  stubConsignmentList([consignment]);

  await openList();

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it('opens a consignment', async () => {
  stubConsignmentList([createConsignment()]);
  const { getCurrentRoute } = await openList();

  await pressButton(/PK7K4M9XQ3AD/);

  expect(getCurrentRoute()).toEqual({
    name: 'ConsignmentDetail',
    params: { consignmentId: 'consignment-1' },
  });
});

it('leads from the empty state to the form', async () => {
  stubConsignmentList([]);
  const { getCurrentRoute } = await openList();
  await screen.findByText('Nothing sent yet');

  await pressButton('Send a parcel');

  expect(getCurrentRoute()).toMatchObject({ name: 'SendParcel' });
});

it('loads after a failure on retry', async () => {
  api.on('GET /consignments', createProblem(500, 'internal_error'));
  await openList();
  await screen.findByText('This didn’t load');
  stubConsignmentList([createConsignment()]);

  await pressButton('Try again');

  expect(await screen.findByText('Ready to send')).toBeOnTheScreen();
});
