import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useDeleteAccount, useDeletionWarnings } from '@/lib/api/account';
import { createAccountDeletionSchema } from '@/lib/validation/account';

import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const warningsQuery = useDeletionWarnings();
  const deleteAccount = useDeleteAccount(() => {
    showToast({ message: t('account.deletion.done') });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  });
  const form = useForm({
    resolver: zodResolver(createAccountDeletionSchema(t)),
    defaultValues: { password: '' },
  });
  const submit = useSubmitHandler(form, deleteAccount.mutateAsync, 'password');

  if (!warningsQuery.data) {
    return (
      <Screen title={t('account.deletion.title')}>
        <QueryFallback query={warningsQuery} skeleton={<CardListSkeleton count={2} />} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          requiresConnection
          variant="destructive"
          icon="trash-outline"
          label={t('account.deletion.confirm')}
          isLoading={deleteAccount.isPending}
          onPress={submit}
        />
      }
    >
      <DeletionEffects {...warningsQuery.data} />
      <Card>
        {/* The return key does not submit, because deleting must be a deliberate tap. */}
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('account.deletion.passwordHint')}
          returnKeyType="done"
        />
      </Card>
    </Screen>
  );
}
