import { act, screen, userEvent } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { createFakeServices, renderScreen } from '@/__tests__/support';
import { ScannerScreen } from '@/app/tracking/ScannerScreen';

async function scanBeforeNextRender(...contents: string[]) {
  const { onScan } = (await screen.findByTestId('barcodeCamera')).props;
  await act(async () => contents.forEach((content) => onScan(content)));
}

describe('ScannerScreen', () => {
  it('adds a barcode that 30 frames hold once', async () => {
    await renderScreen(ScannerScreen);

    await scanBeforeNextRender(...Array(30).fill('KP04821937465'));

    expect(screen.getByRole('button', { name: 'Track 1 shipment' })).toBeVisible();
  });

  it('shows one toast for an invalid barcode that 30 frames hold', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    await renderScreen(ScannerScreen);

    await scanBeforeNextRender(...Array(30).fill('hello'));

    expect(showToast).toHaveBeenCalledTimes(1);
  });

  it('refuses the 21st number and names the limit', async () => {
    await renderScreen(ScannerScreen);

    await scanBeforeNextRender(...Array.from({ length: 21 }, (_, index) => `KP000000000${index}`));

    expect(screen.getByText('20 / 20')).toBeVisible();
    expect(screen.getByText('The list is full: 20 numbers at a time')).toBeOnTheScreen();
  });

  it('turns the torch on', async () => {
    await renderScreen(ScannerScreen);

    await userEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));

    expect(screen.getByTestId('barcodeCamera')).toHaveProp('isTorchOn', true);
  });

  it('unmounts the camera while another screen is on top', async () => {
    const { navigation } = await renderScreen(ScannerScreen, {
      otherScreens: { Next: () => null },
    });
    await screen.findByTestId('barcodeCamera');

    await act(async () => navigation.navigate('Next'));

    expect(screen.queryByTestId('barcodeCamera', { includeHiddenElements: true })).toBeNull();
  });

  it('links to system settings when the camera is denied', async () => {
    const barcodeCamera = {
      ...createFakeServices().barcodeCamera,
      getPermission: async () => 'denied' as const,
      requestPermission: async () => 'denied' as const,
    };
    const { services } = await renderScreen(ScannerScreen, { services: { barcodeCamera } });

    await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});
