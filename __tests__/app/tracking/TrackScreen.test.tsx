import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { api, renderScreen } from '@/__tests__/support';
import { createShipment, stubTracking } from '@/__tests__/support/shipments';
import { TrackScreen } from '@/app/tracking/TrackScreen';

const shipment = createShipment();

async function trackText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Tracking numbers'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Track' }));
}

beforeEach(() => stubTracking(shipment));

describe('TrackScreen', () => {
  it('opens the detail of a result', async () => {
    const { getCurrentRoute } = await renderScreen(TrackScreen);

    await trackText('kp04821937465');
    await userEvent.press(await screen.findByRole('button', { name: /In transit/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'ShipmentDetail',
      params: { trackingNo: shipment.trackingNo },
    });
  });

  it.each([
    ['abc', 'A tracking number has 10–20 letters and digits.'],
    ['RR123456795TR', 'Check for a typo: the digits don’t add up.'],
    ['KP00000000000', 'Check the number, or try again later.'],
  ])('explains why %s was not found', async (text, expectedHint) => {
    await renderScreen(TrackScreen);

    await trackText(text);

    expect(await screen.findByText(expectedHint)).toBeVisible();
  });

  it('names the limit for 21 numbers and sends none', async () => {
    await renderScreen(TrackScreen);

    await trackText(Array.from({ length: 21 }, (_, index) => `KP000000000${index}`).join('\n'));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 20 numbers/);
    expect(api.getRequests()).toEqual([]);
  });

  it('tracks the number in a pasted message', async () => {
    jest.spyOn(Clipboard, 'getStringAsync').mockResolvedValue('Gönderiniz KP04821937465 yolda.');
    await renderScreen(TrackScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Paste' }));

    expect(await screen.findByText('In transit')).toBeVisible();
  });

  it('remembers only the numbers that were found', async () => {
    await renderScreen(TrackScreen);
    await trackText('KP04821937465\nKP00000000000');
    await screen.findByText('In transit');

    await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.getAllByRole('button', { name: /^KP/ })).toHaveLength(1);
  });

  it('disables Track while offline', async () => {
    await renderScreen(TrackScreen, { isOffline: true });

    expect(screen.getByRole('button', { name: 'Track' })).toBeDisabled();
  });
});
