import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { createSavedTextSchema } from '@/components/savedItems/savedTextSchema';
import { SaveItemButton } from '@/components/savedItems/SaveItemButton';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useSavedTexts, useSaveText } from '@/lib/api/savedItems';
import type { Schemas } from '@/lib/api/types';

import type { StepProps } from './composerForm';

/** Asks for a title and adds the composer's text to the member's saved texts. */
export function SaveTextButton({ form }: StepProps) {
  const { t } = useTranslation();
  const { data: savedTexts = [] } = useSavedTexts();
  const body = useWatch({ control: form.control, name: 'text' }).trim();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = async () => setIsSheetOpen(await form.trigger('text', { shouldFocus: true }));

  return (
    <>
      <SaveItemButton
        label={t('savedItems.texts.saveForLater')}
        savedLabel={t('savedItems.texts.alreadySaved')}
        isSaved={savedTexts.some((savedText) => savedText.body === body)}
        onPress={() => void openSheet()}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('savedItems.texts.saveForLater')}
      >
        <TitleForm body={body} onSaved={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

function TitleForm({ body, onSaved }: { body: string; onSaved: () => void }) {
  const { t } = useTranslation();
  const saveMutation = useSaveText();
  const form = useForm({
    resolver: zodResolver(createSavedTextSchema(t)),
    defaultValues: { title: '', body },
  });

  const saveText = async (savedText: Schemas['SavedTextInput']) => {
    await saveMutation.mutateAsync(savedText);
    onSaved();
    showToast({ message: t('savedItems.texts.saved') });
  };
  const submit = useSubmitHandler(form, saveText, 'title');

  return (
    <>
      <FormTextField
        control={form.control}
        name="title"
        label={t('savedItems.titleLabel')}
        placeholder={t('savedItems.titlePlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        requiresConnection
        label={t('common.save')}
        isLoading={saveMutation.isPending}
        onPress={submit}
      />
    </>
  );
}
