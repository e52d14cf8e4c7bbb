import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useChangePassword } from '@/lib/api/account';
import { useMember } from '@/lib/auth/authStore';
import { createPasswordChangeSchema } from '@/lib/validation/account';
import { limits } from '@/lib/validation/limits';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const hasLegacyAccount = useMember()?.legacySource !== 'none';
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(createPasswordChangeSchema(t)),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });
  const { control, setFocus } = form;
  const submit = useSubmitHandler(form, ({ confirmation, ...change }) =>
    changePassword.mutateAsync(change, {
      onSuccess: () => {
        showToast({ message: t('account.passwordChanged') });
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      title={t('account.changePassword')}
      footer={
        <Button
          requiresConnection
          label={t('account.savePassword')}
          isLoading={changePassword.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label={t('account.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label={t('account.newPassword')}
          hint={t('auth.passwordHint', { minLength: limits.minPasswordLength })}
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <FormPasswordField
          control={control}
          name="confirmation"
          label={t('account.repeatNewPassword')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </Card>
      <Notice
        message={t(hasLegacyAccount ? 'account.legacyPasswordEffect' : 'account.passwordEffect')}
      />
    </Screen>
  );
}
