import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormCheckbox } from '@/components/form/Checkbox';
import { DiscardChangesSheet } from '@/components/form/DiscardChangesSheet';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Screen } from '@/components/Screen';
import { useRegister } from '@/lib/api/auth';
import { createRegistrationSchema } from '@/lib/validation/account';
import { limits } from '@/lib/validation/limits';

import { FormEmailField } from './FormEmailField';
import { LegalLinks } from './LegalLinks';

export function RegisterScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const form = useForm({
    resolver: zodResolver(createRegistrationSchema(t)),
    defaultValues: {
      name: '',
      email: '',
      phone: '',
      password: '',
      confirmation: '',
      termsAccepted: false,
    },
  });
  const { control, setFocus } = form;
  const submit = useSubmitHandler(form, ({ confirmation, ...registration }) =>
    register.mutateAsync(registration),
  );

  return (
    <Screen
      title={t('auth.register')}
      footer={
        <Button
          requiresConnection
          label={t('auth.createAccount')}
          isLoading={register.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('common.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormEmailField
          control={control}
          name="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('phone')}
        />
        <FormPhoneField
          control={control}
          name="phone"
          label={t('common.phone')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', { minLength: limits.minPasswordLength })}
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <FormPasswordField
          control={control}
          name="confirmation"
          label={t('auth.repeatPassword')}
          autoComplete="new-password"
          returnKeyType="done"
        />
        <FormCheckbox control={control} name="termsAccepted" label={t('auth.acceptTerms')} />
      </Card>
      <LegalLinks />
      <DiscardChangesSheet control={control} />
    </Screen>
  );
}
