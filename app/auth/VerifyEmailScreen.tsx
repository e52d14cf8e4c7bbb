import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { showErrorToast, showToast } from '@/components/Toast';
import { useResendVerificationCode, useVerifyEmail } from '@/lib/api/auth';
import { getErrorMessage } from '@/lib/api/errors';
import { useMember } from '@/lib/auth/authStore';
import { useIsOnline } from '@/lib/connectivity/connectivityStore';
import { playHaptic } from '@/lib/device/haptics';
import { limits } from '@/lib/validation/limits';
import { getMaxFontScale, space, typeScale } from '@/theme';

import { MailIntro } from './MailIntro';

const CODE_LENGTH = limits.verificationCodeLength;

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>) {
  const { t } = useTranslation();
  const email = useMember()?.email;
  const isOnline = useIsOnline();
  const verifyEmail = useVerifyEmail();
  const resendCode = useResendVerificationCode();
  const [code, setCode] = useState('');

  const submitCode = (completeCode: string) =>
    verifyEmail.mutate(completeCode, {
      onSuccess: () => {
        showToast({ message: t('auth.verification.done') });
        navigation.goBack();
      },
      onError: () => playHaptic('error'),
    });

  const changeCode = (text: string) => {
    // A pasted code may contain spaces, which `maxLength` would count.
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code || verifyEmail.isPending) return;
    setCode(digits);
    verifyEmail.reset();
    if (digits.length === CODE_LENGTH && isOnline) submitCode(digits);
  };

  const requestNewCode = () =>
    resendCode.mutate(undefined, {
      onSuccess: () => {
        changeCode('');
        showToast({ message: t('auth.verification.resent') });
      },
      onError: showErrorToast,
    });

  return (
    <Screen
      title={t('auth.verification.title')}
      footer={
        <Button
          requiresConnection
          label={t('auth.verification.verify')}
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyEmail.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <MailIntro message={t('auth.verification.intro', { email, length: CODE_LENGTH })} />
      <Card>
        <TextField
          autoFocus
          label={t('auth.verification.code')}
          value={code}
          onChangeText={changeCode}
          error={verifyEmail.error ? getErrorMessage(verifyEmail.error) : undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          maxFontSizeMultiplier={getMaxFontScale('display')}
          style={styles.code}
        />
      </Card>
      <Button
        requiresConnection
        variant="text"
        size="small"
        label={t('auth.verification.resend')}
        isLoading={resendCode.isPending}
        onPress={requestNewCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.sm,
    textAlign: 'center',
  },
});
