import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/__tests__/support';
import { RefundStatusRow } from '@/components/payment/RefundStatusRow';

it.each([
  ['pending', 'Refund in progress'],
  ['completed', 'Refund complete'],
] as const)('shows a %s refund with its reference', async (status, title) => {
  await renderComponent(<RefundStatusRow refund={{ reference: 'RF4K7M9QXA', status }} />);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText('RF4K7M9QXA')).toBeOnTheScreen();
});
