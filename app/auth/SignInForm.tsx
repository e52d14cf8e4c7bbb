import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Column } from '@/components/Stack';
import { useSignIn } from '@/lib/api/auth';
import { useAuthStore } from '@/lib/auth/authStore';
import { createSignInSchema } from '@/lib/validation/account';

import { FormEmailField } from './FormEmailField';

export function SignInForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const expiredEmail = useAuthStore((state) => state.expiredAccount?.email);
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(createSignInSchema(t)),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const submit = useSubmitHandler(form, signIn.mutateAsync, 'password');

  const openForgotPassword = () => {
    // The member returns with a new password, for which the old one and its error are stale.
    form.resetField('password');
    navigation.navigate('ForgotPassword', { email: form.getValues('email') });
  };

  return (
    <Card>
      <FormEmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Column gap="xs">
        <Button
          requiresConnection
          label={t('auth.signIn')}
          isLoading={signIn.isPending}
          onPress={submit}
        />
        <Button
          variant="text"
          size="small"
          label={t('auth.forgotPassword')}
          onPress={openForgotPassword}
        />
      </Column>
    </Card>
  );
}
