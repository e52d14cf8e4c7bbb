import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showSubmitError } from '@/components/form/showSubmitError';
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
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // An effect, because leaving is prevented until the render that follows the save.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const submit = form.handleSubmit((values) =>
    onSave(values).then(
      () => {
        showToast({ message: t(`savedItems.${kind}.saved`) });
        setIsSaved(true);
      },
      (error: unknown) => showSubmitError(form, error),
    ),
  );

  return (
    <Screen
      title={t(`savedItems.${kind}.${isNew ? 'newTitle' : 'editTitle'}`)}
      footer={
        <Button
          requiresConnection
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <Card>{children}</Card>
      <ConfirmSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('savedItems.discardTitle')}
        message={t('savedItems.discardMessage')}
        confirmLabel={t('savedItems.discard')}
        cancelLabel={t('steps.keepDraft')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </Screen>
  );
}
