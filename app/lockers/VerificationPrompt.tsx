import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { LockerIllustration } from '@/components/lockers/LockerIllustration';
import { Screen } from '@/components/Screen';

/** Takes the place of a locker screen until the member has verified `email`. */
export function VerificationPrompt({ email }: { email: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('lockers.title')}>
      <EmptyState
        illustration={<LockerIllustration />}
        title={t('lockers.verifyTitle')}
        message={t('lockers.verifyMessage', { email })}
        action={{ label: t('lockers.verify'), onPress: () => navigation.navigate('VerifyEmail') }}
      />
    </Screen>
  );
}
