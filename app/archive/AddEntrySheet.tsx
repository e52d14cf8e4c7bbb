import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createLabelSchema } from '@/components/archive/labelSchema';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormTextField';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useAddArchiveEntry } from '@/lib/api/archive';
import { getErrorMessage } from '@/lib/api/errors';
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
  const { control, handleSubmit, reset, setError, setFocus } = useForm({
    resolver: zodResolver(createEntrySchema(t)),
    defaultValues: { trackingNo: '', label: '' },
  });

  const submit = handleSubmit((entry) =>
    addEntry.mutate(entry, {
      onSuccess: () => {
        onClose();
        reset();
        showToast({ message: t('archive.saved') });
      },
      onError: (error) => setError('trackingNo', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('archive.addByNumber')}>
      <FormTextField
        control={control}
        name="trackingNo"
        label={t('home.trackingNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('label')}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('archive.optionalLabel')}
        placeholder={t('archive.labelPlaceholder')}
        returnKeyType="done"
      />
      <Button
        requiresConnection
        label={t('common.save')}
        isLoading={addEntry.isPending}
        onPress={() => void submit()}
      />
    </Sheet>
  );
}
