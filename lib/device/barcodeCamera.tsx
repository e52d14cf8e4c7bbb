import { Camera, CameraView, PermissionStatus, type PermissionResponse } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeCamera, BarcodeCameraProps, Permission } from '@/lib/services/AppServices';

function toPermission({ granted, status }: PermissionResponse): Permission {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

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
