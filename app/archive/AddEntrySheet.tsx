import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createLabelSchema } from '@/components/archive/labelSchema';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useAddArchiveEntry, type NewArchiveEntry } from '@/lib/api/archive';
import { findTrackingNumbers } from '@/lib/tracking/trackingNumbers';

function createEntrySchema(t: TFunction) {
  return z.object({
    trackingNo: z
      .string()
      .transform(findTrackingNumbers)
      .refine((numbers) => numbers.length > 0, t('tracking.notFoundHint.format'))
      .refine((numbers) => numbers.length < 2, t('archive.oneNumberOnly'))
      .transform((numbers) => numbers.join('')),
    label: createLabelSchema(t),
  });
}

export function AddEntrySheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const addEntry = useAddArchiveEntry();
  const form = useForm({
    resolver: zodResolver(createEntrySchema(t)),
    defaultValues: { trackingNo: '', label: '' },
  });

  const saveEntry = async (entry: NewArchiveEntry) => {
    await addEntry.mutateAsync(entry);
    onClose();
    form.reset();
    showToast({ message: t('archive.saved') });
  };
  const submit = useSubmitHandler(form, saveEntry, 'trackingNo');

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('archive.addByNumber')}>
      <FormTextField
        control={form.control}
        name="trackingNo"
        label={t('tracking.numberLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('archive.optionalLabel')}
        placeholder={t('archive.labelPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        requiresConnection
        label={t('common.save')}
        isLoading={addEntry.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
