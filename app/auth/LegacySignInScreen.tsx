import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { FormTextField } from '@/components/form/FormTextField';
import { useSubmitHandler } from '@/components/form/useSubmitHandler';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useLegacySignIn } from '@/lib/api/auth';
import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { createLegacySignInSchema } from '@/lib/validation/account';

import { LegalLinks } from './LegalLinks';

export function LegacySignInScreen({ navigation }: ScreenProps<'LegacySignIn'>) {
  const { t } = useTranslation();
  const signIn = useLegacySignIn();
  const [linkPrompt, setLinkPrompt] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(createLegacySignInSchema(t)),
    defaultValues: {
      legacySource: 'telegram' as const,
      username: '',
      password: '',
      memberPassword: '',
    },
  });
  const { control } = form;
  const { field: sourceField } = useController({ control, name: 'legacySource' });

  const signInOrAskToLink = (credentials: Schemas['LegacyCredentials']) =>
    signIn.mutateAsync(credentials).catch((error: unknown) => {
      if (!hasErrorCode(error, 'member_password_required')) throw error;
      setLinkPrompt(error.message);
    });
  const submit = useSubmitHandler(form, signInOrAskToLink, 'password');

  return (
    <Screen
      title={t('auth.legacy.title')}
      footer={
        <Button
          requiresConnection
          label={t(linkPrompt ? 'auth.legacy.link' : 'auth.signIn')}
          isLoading={signIn.isPending}
          onPress={submit}
        />
      }
    >
      {!linkPrompt && (
        <Text variant="small" color="textSecondary">
          {t('auth.legacy.intro')}
        </Text>
      )}
      <SegmentedControl
        label={t('auth.legacy.source')}
        value={sourceField.value}
        onChange={sourceField.onChange}
        options={[
          { value: 'telegram', label: t('auth.legacy.telegram') },
          { value: 'philately', label: t('auth.legacy.philately') },
        ]}
      />
      <Card>
        <FormTextField
          control={control}
          name="username"
          label={t('auth.legacy.username')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
      </Card>
      {linkPrompt ? (
        <Card>
          <Notice tone="warning" icon="link" message={linkPrompt} />
          <FormPasswordField
            autoFocus
            control={control}
            name="memberPassword"
            label={t('auth.legacy.memberPassword')}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Button
            variant="text"
            size="small"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
        </Card>
      ) : (
        <Column>
          <Text variant="caption" color="textSecondary" align="center">
            {t('auth.legacy.consent')}
          </Text>
          <LegalLinks />
        </Column>
      )}
    </Screen>
  );
}
