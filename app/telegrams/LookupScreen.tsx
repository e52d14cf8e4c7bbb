import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useRememberedTelegramsStore } from '@/lib/telegrams/rememberedTelegramsStore';

import { OccasionIllustration } from './illustrations/OccasionIllustration';
import { LookupForm } from './LookupForm';
import { RememberedTelegramCard } from './RememberedTelegramCard';

/** Each visible card keeps its status current with a lookup of its own. */
const CARDS_PER_PAGE = 5;

export function LookupScreen() {
  const { t } = useTranslation();
  const telegrams = useRememberedTelegramsStore((state) => state.telegrams);
  const [visibleCount, setVisibleCount] = useState(CARDS_PER_PAGE);

  return (
    <Screen title={t('telegrams.lookup.title')}>
      <LookupForm />
      <Section title={t('telegrams.lookup.remembered')}>
        {telegrams.length === 0 && (
          <Card>
            <Row gap="md">
              <OccasionIllustration occasion="invitation" size={56} />
              <Column fill>
                <Text variant="small" color="textSecondary">
                  {t('telegrams.lookup.rememberedHint')}
                </Text>
              </Column>
            </Row>
          </Card>
        )}
        {telegrams.slice(0, visibleCount).map((telegram) => (
          <RememberedTelegramCard key={telegram.id} {...telegram} />
        ))}
        {telegrams.length > visibleCount && (
          <Button
            variant="text"
            label={t('telegrams.lookup.showMore')}
            onPress={() => setVisibleCount(visibleCount + CARDS_PER_PAGE)}
          />
        )}
      </Section>
    </Screen>
  );
}
