import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/illustrations/Logo';
import { Screen } from '@/components/Screen';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { useAuthStore } from '@/lib/auth/authStore';
import { changeSettings } from '@/lib/auth/memberSettings';
import { continueAsGuest, useSessionDependencies } from '@/lib/auth/session';
import { useLanguage } from '@/lib/settings/settingsStore';
import { useIsShortScreen } from '@/theme';

import { SignInForm } from './SignInForm';

/** The first screen of a fresh install, a route of its own, and the stand-in for a gated route. */
export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dependencies = useSessionDependencies();
  const routeName = useRoute().name;
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const isShortScreen = useIsShortScreen();
  const isExpired = useAuthStore(({ status }) => status === 'expired');
  const isRoot = routeName === 'Tabs';
  const hasBackButton = !isRoot && !isInTab && !isExpired;
  const greeting = isRoot ? 'welcome' : 'required';
  const purpose = isExpired ? 'expired' : greeting;

  const leaveAsGuest = () => {
    // Every route in an expired session's history may be for members only.
    if (isExpired) navigation.reset({ routes: [{ name: 'Tabs' }] });
    else if (!isRoot) navigation.goBack();
    continueAsGuest(dependencies).catch(showErrorToast);
  };

  return (
    <Screen>
      <Row justify="space-between">
        {hasBackButton ? (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        ) : (
          <Logo />
        )}
        <LanguageSwitch />
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t(`auth.${purpose}.title`)}
        </Text>
        {/* A short phone needs the room for Register and Continue as guest. */}
        {(!isShortScreen || isExpired) && (
          <Text color="textSecondary">{t(`auth.${purpose}.message`)}</Text>
        )}
      </Column>
      <SignInForm />
      <Row wrap gap="md">
        <Button
          fill
          variant="secondary"
          size="small"
          label={t('auth.register')}
          onPress={() => navigation.navigate('Register')}
        />
        <Button
          fill
          variant="secondary"
          size="small"
          label={t('auth.continueAsGuest')}
          onPress={leaveAsGuest}
        />
      </Row>
      <Button
        variant="text"
        size="small"
        label={t('auth.legacyLink')}
        onPress={() => navigation.navigate('LegacySignIn')}
      />
    </Screen>
  );
}

function LanguageSwitch() {
  const { t } = useTranslation();
  const language = useLanguage() === 'en' ? 'tr' : 'en';
  return (
    <Chip
      icon="language"
      label={t(`settings.languageNames.${language}`)}
      onPress={() => changeSettings({ language })}
    />
  );
}
