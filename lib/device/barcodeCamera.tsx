import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera, BarcodeCameraProps } from '@/lib/services/AppServices';

import { toPermission } from './permissions';

function BarcodeCameraView({ isTorchOn, onScan }: BarcodeCameraProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['code128', 'code39', 'itf14', 'qr', 'datamatrix'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const barcodeCamera: BarcodeCamera = {
  getPermission: async () => toPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermission(await Camera.requestCameraPermissionsAsync()),
  View: BarcodeCameraView,
};
