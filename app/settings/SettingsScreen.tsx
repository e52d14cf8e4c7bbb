import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { OptionRow, type Option } from '@/components/form/OptionRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMember } from '@/lib/auth/authStore';
import { changeSettings } from '@/lib/auth/memberSettings';
import { useSettingsStore } from '@/lib/settings/settingsStore';
import { space } from '@/theme';

import { AccountSection } from './AccountSection';
import { AppVersion } from './AppVersion';
import { LegalSection } from './LegalSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { language, theme } = useSettingsStore();
  const member = useMember();
  return (
    <Screen title={t('settings.title')}>
      <ChoiceSection
        title={t('settings.language')}
        value={language}
        onChange={(value) => changeSettings({ language: value })}
        options={[
          { value: 'tr', label: t('settings.languageNames.tr') },
          { value: 'en', label: t('settings.languageNames.en') },
        ]}
      />
      <ChoiceSection
        title={t('settings.theme')}
        value={theme}
        onChange={(value) => changeSettings({ theme: value })}
        options={[
          { value: 'light', icon: 'sunny-outline', label: t('settings.themes.light') },
          { value: 'dark', icon: 'moon-outline', label: t('settings.themes.dark') },
          { value: 'system', icon: 'phone-portrait-outline', label: t('settings.themes.system') },
        ]}
      />
      {member && <AccountSection />}
      <LegalSection />
      <AppVersion />
    </Screen>
  );
}

type ChoiceSectionProps<Value extends string> = {
  title: string;
  options: Option<NoInfer<Value>>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

function ChoiceSection<Value extends string>({
  title,
  options,
  value,
  onChange,
}: ChoiceSectionProps<Value>) {
  return (
    <Section title={title}>
      <Card role="radiogroup" aria-label={title} style={styles.card}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm },
});
