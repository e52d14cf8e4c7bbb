import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createLabelSchema } from '@/components/archive/labelSchema';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Sheet } from '@/components/Sheet';
import { useSetArchiveLabel, type ArchiveEntry } from '@/lib/api/archive';

type Props = { entry: ArchiveEntry; isOpen: boolean; onClose: () => void };

export function LabelSheet({ entry, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const setLabel = useSetArchiveLabel();
  const form = useForm({
    resolver: zodResolver(z.object({ label: createLabelSchema(t) })),
    values: { label: entry.label ?? '' },
  });

  const submit = useSubmitHandler(form, ({ label }) =>
    setLabel.mutateAsync({ id: entry.id, label }, { onSuccess: onClose }),
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('archive.labelTitle')}>
      <FormTextField
        control={form.control}
        name="label"
        label={t('archive.label')}
        hint={t('archive.labelHint')}
        placeholder={t('archive.labelPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        requiresConnection
        label={t('common.save')}
        isLoading={setLabel.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
