import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/illustrations/Logo';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { sizes, space } from '@/theme';

export function AppVersion() {
  const { t } = useTranslation();
  return (
    <Column align="center" gap="sm" style={styles.container}>
      <Logo size={sizes.touchTarget} />
      <Text variant="caption" color="textSecondary">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: space.lg },
});
