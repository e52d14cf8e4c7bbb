import { useEffect, useState } from 'react';

import { useIsForeground } from '@/lib/device/appState';
import type { Permission } from '@/lib/services/AppServices';
import { useServices } from '@/lib/services/servicesContext';

/** Asks for the camera when the scanner opens, and rereads the answer after system settings. */
export function useCameraPermission(): Permission {
  const { barcodeCamera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<Permission>('undetermined');

  useEffect(() => {
    // The system shows its prompt only while it may still ask; otherwise this just answers.
    void barcodeCamera.requestPermission().then(setPermission);
  }, [barcodeCamera]);

  useEffect(() => {
    if (isForeground && permission === 'denied') {
      void barcodeCamera.getPermission().then((current) => {
        if (current === 'granted') setPermission(current);
      });
    }
  }, [barcodeCamera, isForeground, permission]);

  return permission;
}
