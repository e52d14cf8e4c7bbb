import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { resetTrackingInput, submitTrackingText } from '@/lib/tracking/trackingInputStore';

export function HomeTrackingField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  const trackTypedNumber = () => {
    submitTrackingText(text);
    setText('');
    navigation.navigate('Track');
  };
  const openScanner = () => {
    resetTrackingInput();
    navigation.navigate('Scanner');
  };

  return (
    <SearchField
      label={t('tracking.numberLabel')}
      autoCapitalize="characters"
      value={text}
      onChangeText={setText}
      onSubmitEditing={trackTypedNumber}
      trailing={
        <IconButton
          variant="primary"
          icon={hasText ? 'arrow-forward' : 'barcode-outline'}
          label={hasText ? t('home.trackTyped') : t('tracking.scan')}
          onPress={hasText ? trackTypedNumber : openScanner}
        />
      }
    />
  );
}
