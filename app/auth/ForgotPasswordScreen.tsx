import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Screen } from '@/components/Screen';
import { useRequestPasswordReset } from '@/lib/api/auth';
import { createPasswordResetSchema } from '@/lib/validation/account';

import { FormEmailField } from './FormEmailField';
import { MailIllustration } from './MailIllustration';
import { MailIntro } from './MailIntro';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(createPasswordResetSchema(t)),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submit = useSubmitHandler(form, requestReset.mutateAsync, 'email');

  if (requestReset.isSuccess) {
    return (
      <Screen title={t('auth.forgotPassword')}>
        <EmptyState
          illustration={<MailIllustration />}
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: requestReset.variables.email })}
          action={{ label: t('auth.reset.backToSignIn'), onPress: navigation.goBack }}
          secondaryAction={{ label: t('auth.reset.notReceived'), onPress: requestReset.reset }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('auth.forgotPassword')}
      footer={
        <Button
          requiresConnection
          label={t('auth.reset.send')}
          isLoading={requestReset.isPending}
          onPress={submit}
        />
      }
    >
      <MailIntro message={t('auth.reset.intro')} />
      <Card>
        <FormEmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </Card>
    </Screen>
  );
}
