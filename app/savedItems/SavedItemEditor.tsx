import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DiscardChangesSheet } from '@/components/form/DiscardChangesSheet';
import { useInputAcrossSignIn } from '@/components/form/useInputAcrossSignIn';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';

type Props<Values extends FieldValues, Output> = {
  kind: 'texts' | 'recipients';
  isNew: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  children: ReactNode;
};

/** A form screen that closes once saved, and asks before it discards changes. */
export function SavedItemEditor<Values extends FieldValues, Output>({
  kind,
  isNew,
  form,
  onSave,
  children,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSubmitting } = useFormState({ control: form.control });
  useInputAcrossSignIn(form);
  const submit = useSubmitHandler(form, async (values) => {
    await onSave(values);
    showToast({ message: t(`savedItems.${kind}.saved`) });
    // If the user left while it was saving, going back would close the list as well.
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      title={t(`savedItems.${kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
      footer={
        <Button
          requiresConnection
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Card>{children}</Card>
      <DiscardChangesSheet control={form.control} />
    </Screen>
  );
}
