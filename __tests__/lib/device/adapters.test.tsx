import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import * as SecureStore from 'expo-secure-store';

import { barcodeCamera } from '@/lib/device/barcodeCamera';
import { secureStorage } from '@/lib/device/secureStorage';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
  PermissionStatus: { UNDETERMINED: 'undetermined' },
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  setItemAsync: jest.fn(),
}));

describe('barcodeCamera', () => {
  it.each(['granted', 'denied', 'undetermined'])('reports the permission %s', async (status) => {
    const response = { status, granted: status === 'granted' };
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as never);

    expect(await barcodeCamera.getPermission()).toBe(status);
  });

  it("passes on a barcode's content", () => {
    const onScan = jest.fn();
    render(<barcodeCamera.View isTorchOn={false} onScan={onScan} />);

    fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data: 'KP04821937465' });

    expect(onScan).toHaveBeenCalledWith('KP04821937465');
  });
});

describe('secureStorage', () => {
  it('keeps a value on this device only', async () => {
    await secureStorage.setItem('key', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
      keychainAccessible: 'thisDeviceOnly',
    });
  });
});
