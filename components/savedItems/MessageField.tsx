import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/lib/format/useFormat';
import { limits } from '@/lib/validation/limits';
import { space } from '@/theme';

import { FormTextField, type FormTextFieldProps } from '../form/FormTextField';
import { Column } from '../Stack';
import { Text } from '../Text';

/** A telegram's text, counted in code points as the server does. Excess is flagged, never cut off. */
export function MessageField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const text: string = useWatch({ control: props.control, name: props.name });
  const characterCount = [...text.trim()].length;
  const counts = {
    used: formatNumber(characterCount),
    limit: formatNumber(limits.telegramTextLength),
  };

  return (
    <Column gap="xs">
      <FormTextField multiline style={styles.input} {...props} />
      <Text
        variant="caption"
        color={characterCount > limits.telegramTextLength ? 'error' : 'textSecondary'}
        align="right"
        style={styles.counter}
      >
        {t('savedItems.characterCount', counts)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 168, maxHeight: 264 },
  counter: { paddingHorizontal: space.xs },
});
