import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { Section } from '@/components/Section';

const FACTS = [
  { name: 'account', icon: 'card' },
  { name: 'schedule', icon: 'calendar' },
  { name: 'cancellation', icon: 'arrow-undo' },
] as const;

/** The terms of the service, for a guest. */
export function TelegramFacts() {
  const { t } = useTranslation();
  return (
    <Section title={t('telegrams.entry.factsTitle')}>
      <Card>
        {FACTS.map(({ name, icon }) => (
          <CardHeader
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`telegrams.entry.facts.${name}.title`)}
            subtitle={t(`telegrams.entry.facts.${name}.detail`)}
          />
        ))}
      </Card>
    </Section>
  );
}
