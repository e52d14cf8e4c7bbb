import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldBox, FieldError } from '@/components/form/Field';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { showErrorToast, showToast } from '@/components/Toast';
import {
  resetTrackingInput,
  setTrackingText,
  submitTrackingText,
  useTrackingInputStore,
} from '@/lib/tracking/trackingInputStore';
import { parseTrackingInput } from '@/lib/tracking/trackingNumbers';
import { limits } from '@/lib/validation/limits';
import { space, typeScale } from '@/theme';

const MIN_LINE_COUNT = 3;
const MAX_VISIBLE_LINE_COUNT = 6;
/** Above this scale a tracking number no longer fits one line of the field. */
const MAX_INPUT_FONT_SCALE = 1.4;
const MIN_BUTTON_WIDTH = 100;

/** `onSubmitUnchanged` runs when Track is pressed for the results that are already on screen. */
export function TrackingForm({ onSubmitUnchanged }: { onSubmitUnchanged: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, submittedEntries } = useTrackingInputStore();
  const [isFocused, setIsFocused] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const count = parseTrackingInput(text).length;
  const limit = limits.trackingBatchSize;
  const lineCount = Math.min(
    Math.max(MIN_LINE_COUNT, text.split('\n').length),
    MAX_VISIBLE_LINE_COUNT,
  );
  const { fontScale } = useWindowDimensions();
  const lineHeight = typeScale.body.lineHeight * Math.min(fontScale, MAX_INPUT_FONT_SCALE);
  const buttonStyle = { flexBasis: MIN_BUTTON_WIDTH * fontScale };

  let error: string | undefined;
  if (count > limit) error = t('tracking.tooMany', { limit, surplus: count - limit });
  else if (count === 0 && wasSubmittedEmpty) error = t('tracking.numberRequired');

  const submit = () => {
    setWasSubmittedEmpty(count === 0);
    if (count === 0 || count > limit) return;
    Keyboard.dismiss();
    if (text === submittedEntries.join('\n')) onSubmitUnchanged();
    else submitTrackingText();
  };

  const pasteNumbers = async () => {
    const pastedText = (await Clipboard.getStringAsync()).trim();
    if (pastedText === '') showToast({ kind: 'info', message: t('tracking.clipboardEmpty') });
    else submitTrackingText(`${text}\n${pastedText}`.trim());
  };

  return (
    <Card>
      <FieldBox isFocused={isFocused} hasError={error !== undefined}>
        <Column fill>
          <TextInput
            multiline
            aria-label={t('tracking.numbersLabel')}
            placeholder={t('tracking.numbersPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={text}
            onChangeText={setTrackingText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
            style={[
              styles.input,
              { minHeight: lineCount * lineHeight, maxHeight: MAX_VISIBLE_LINE_COUNT * lineHeight },
            ]}
          />
          <Row wrap justify="space-between">
            <Text variant="caption" color={count > limit ? 'error' : 'textSecondary'}>
              {`${count} / ${limit}`}
            </Text>
            <Row wrap style={styles.fieldActions}>
              {text !== '' && (
                <Button
                  variant="text"
                  size="small"
                  label={t('common.clear')}
                  onPress={resetTrackingInput}
                />
              )}
              <Button
                variant="text"
                size="small"
                icon="clipboard-outline"
                label={t('tracking.paste')}
                onPress={() => void pasteNumbers().catch(showErrorToast)}
              />
            </Row>
          </Row>
        </Column>
      </FieldBox>
      {error && <FieldError message={error} />}
      <Row wrap gap="md">
        <Button
          fill
          variant="secondary"
          icon="barcode-outline"
          label={t('tracking.scan')}
          onPress={() => navigation.navigate('Scanner')}
          style={buttonStyle}
        />
        <Button
          fill
          requiresConnection
          label={t('tracking.submit')}
          onPress={submit}
          style={buttonStyle}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 0,
    flexBasis: 'auto',
    marginTop: space.md,
    lineHeight: typeScale.body.lineHeight,
    textAlignVertical: 'top',
  },
  fieldActions: { flexShrink: 1, marginRight: -space.sm },
});
