import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormTextField } from '@/components/form/FormTextField';
import { MessageField } from '@/components/savedItems/MessageField';
import { createSavedTextSchema } from '@/components/savedItems/savedTextSchema';
import { useSavedTexts, useSaveText, type SavedText } from '@/lib/api/savedItems';

import { SavedItemEditor } from './SavedItemEditor';
import { SavedItemLoader } from './SavedItemLoader';

export function TextEditorScreen({ route }: ScreenProps<'SavedTextEditor'>) {
  const textsQuery = useSavedTexts();
  return (
    <SavedItemLoader kind="texts" id={route.params?.id} query={textsQuery}>
      {(savedText) => <TextEditor savedText={savedText} />}
    </SavedItemLoader>
  );
}

function TextEditor({ savedText }: { savedText: SavedText | undefined }) {
  const { t } = useTranslation();
  const id = savedText?.id;
  const { mutateAsync: saveText } = useSaveText();
  const form = useForm({
    resolver: zodResolver(createSavedTextSchema(t)),
    defaultValues: { title: savedText?.title ?? '', body: savedText?.body ?? '' },
  });

  return (
    <SavedItemEditor
      kind="texts"
      isNew={!id}
      form={form}
      onSave={(values) => saveText({ id, ...values })}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('savedItems.titleLabel')}
        placeholder={t('savedItems.titlePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <MessageField control={form.control} name="body" label={t('savedItems.bodyLabel')} />
    </SavedItemEditor>
  );
}
