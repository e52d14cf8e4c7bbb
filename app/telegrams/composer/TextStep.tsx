import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { MessageField } from '@/components/savedItems/MessageField';
import { SavedItemPicker } from '@/components/savedItems/SavedItemPicker';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useSavedTexts } from '@/lib/api/savedItems';
import { useMember } from '@/lib/auth/authStore';
import { space } from '@/theme';

import type { StepProps } from './composerForm';
import { SaveTextButton } from './SaveTextButton';

export function TextStep({ form }: StepProps) {
  const { t } = useTranslation();
  const member = useMember();
  const { data: savedTexts = [] } = useSavedTexts();
  const occasion = useWatch({ control: form.control, name: 'occasion' });
  const templates = t(`telegrams.occasions.${occasion}.templates`, { returnObjects: true });

  const replaceText = (text: string) => {
    const previousText = form.getValues('text');
    form.setValue('text', text, { shouldValidate: true });
    const undoAction = {
      label: t('common.undo'),
      onPress: () => form.setValue('text', previousText),
    };
    // On a small phone the field may have scrolled out of view.
    showToast(
      previousText.trim() === ''
        ? { message: t('telegrams.composer.textAdded') }
        : { message: t('telegrams.composer.textReplaced'), action: undoAction },
    );
  };

  return (
    <>
      <SavedItemPicker
        title={t('savedItems.texts.title')}
        icon="document-text-outline"
        items={savedTexts}
        describeItem={({ title, body }) => ({ label: title, description: body })}
        onPick={({ body }) => replaceText(body)}
      />
      <Card>
        <MessageField
          control={form.control}
          name="text"
          label={t('telegrams.message')}
          placeholder={t('telegrams.composer.textPlaceholder')}
        />
        {member && <SaveTextButton form={form} />}
      </Card>
      <Section title={t('telegrams.composer.templates')}>
        {templates.map(({ title, body }) => (
          <Card
            key={title}
            accessibilityHint={t('telegrams.composer.useTemplate')}
            onPress={() => replaceText(body)}
            style={styles.template}
          >
            <Text variant="smallStrong" color="brand">
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {body}
            </Text>
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  template: { gap: space.xxs },
});
