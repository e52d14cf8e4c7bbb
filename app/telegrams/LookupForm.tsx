import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { useLookUpTelegram, type Telegram } from '@/lib/api/telegrams';
import { createPhoneSchema, createTextSchema } from '@/lib/validation/fields';
import { limits } from '@/lib/validation/limits';

function createLookupSchema(t: TFunction) {
  return z.object({
    reference: createTextSchema(t, limits.telegramReferenceLength),
    senderPhone: createPhoneSchema(t),
  });
}

export function LookupForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lookupMutation = useLookUpTelegram();
  const form = useForm({
    resolver: zodResolver(createLookupSchema(t)),
    defaultValues: { reference: '', senderPhone: '' },
  });

  const openTelegram = ({ id }: Telegram) => {
    Keyboard.dismiss();
    navigation.navigate('TelegramDetail', { telegramId: id });
  };
  const submit = useSubmitHandler(
    form,
    (proof) => lookupMutation.mutateAsync(proof, { onSuccess: openTelegram }),
    'reference',
  );

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="reference"
        label={t('telegrams.reference')}
        hint={t('telegrams.lookup.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('senderPhone')}
      />
      <FormPhoneField
        control={form.control}
        name="senderPhone"
        label={t('telegrams.senderPhone')}
        returnKeyType="search"
        onSubmitEditing={submit}
      />
      <Button
        requiresConnection
        icon="search"
        label={t('telegrams.lookup.submit')}
        isLoading={lookupMutation.isPending}
        onPress={submit}
      />
    </Card>
  );
}
