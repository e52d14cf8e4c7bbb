import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/Toast';
import { useServices } from '@/lib/services/servicesContext';
import { submitTrackingText, useTrackingInputStore } from '@/lib/tracking/trackingInputStore';
import { parseTrackingInput } from '@/lib/tracking/trackingNumbers';

import { CameraIllustration } from './CameraIllustration';
import { useCameraPermission } from './useCameraPermission';
import { useScanHandler } from './useScanHandler';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();
  const { barcodeCamera, openSystemSettings } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const handleScan = useScanHandler();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const entries = parseTrackingInput(useTrackingInputStore((state) => state.text));
  const typeInsteadAction = {
    label: t('tracking.typeInstead'),
    icon: 'keypad-outline',
    onPress: () => navigation.popTo('Track'),
  } as const;

  if (permission === 'denied') {
    return (
      <Screen title={t('tracking.scannerTitle')}>
        <EmptyState
          illustration={<CameraIllustration />}
          title={t('tracking.cameraDeniedTitle')}
          message={t('tracking.cameraDeniedMessage')}
          action={typeInsteadAction}
          secondaryAction={{
            label: t('common.openSettings'),
            onPress: () => void openSystemSettings().catch(showErrorToast),
          }}
        />
      </Screen>
    );
  }

  const showResults = () => {
    submitTrackingText();
    navigation.popTo('Track');
  };

  return (
    <Screen
      title={t('tracking.scannerTitle')}
      actions={
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'primary' : 'surface'}
          label={isTorchOn ? t('tracking.torchOff') : t('tracking.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        entries.length > 0 ? (
          <Button
            label={t('tracking.trackScanned', { count: entries.length })}
            onPress={showResults}
          />
        ) : (
          <Button variant="secondary" {...typeInsteadAction} />
        )
      }
    >
      <Viewfinder entries={entries}>
        {/* Only one camera preview can run at a time, and a hidden one drains the battery. */}
        {permission === 'granted' && isFocused && (
          <barcodeCamera.View isTorchOn={isTorchOn} onScan={handleScan} />
        )}
      </Viewfinder>
    </Screen>
  );
}
