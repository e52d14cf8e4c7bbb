import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import type { BarcodeCamera, BarcodeCameraProps, Permission } from '@/lib/services/AppServices';
import { space } from '@/theme';

/** Set it to `denied` in localStorage to see the denied state. */
const PERMISSION_KEY = 'preview.cameraPermission';

function readPermission(): Promise<Permission> {
  return Promise.resolve(localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted');
}

export function resetCameraPermission(): void {
  localStorage.removeItem(PERMISSION_KEY);
}

/** Takes a barcode's content from the keyboard in place of a camera. */
function FakeCameraView({ onScan }: BarcodeCameraProps) {
  const [content, setContent] = useState('');
  return (
    <View style={styles.camera}>
      <SearchField
        label="Barcode content"
        value={content}
        onChangeText={setContent}
        onSubmitEditing={() => {
          onScan(content);
          setContent('');
        }}
      />
    </View>
  );
}

export const fakeBarcodeCamera: BarcodeCamera = {
  getPermission: readPermission,
  requestPermission: readPermission,
  View: FakeCameraView,
};

const styles = StyleSheet.create({
  camera: { position: 'absolute', inset: 0, justifyContent: 'center', padding: space.xxl * 2 },
});
