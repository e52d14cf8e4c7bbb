import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { MenuGroup, MenuItem } from '@/components/MenuGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServicePrice } from '@/lib/api/fees';
import { useMember } from '@/lib/auth/authStore';
import { useHasDraft } from '@/lib/drafts/draftStore';
import { useFormat } from '@/lib/format/useFormat';

import { OccasionIllustration } from './illustrations/OccasionIllustration';
import { TelegramFacts } from './TelegramFacts';

export function TelegramScreen({ navigation }: ScreenProps<'Telegram'>) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const member = useMember();
  const hasDraft = useHasDraft('telegram');
  const { data: price } = useServicePrice('telegram');

  return (
    <Screen title={t('telegrams.title')}>
      <HeroCard>
        <Row gap="xs">
          <OccasionIllustration occasion="special_day" size={72} />
          <OccasionIllustration occasion="congratulation" size={72} />
          <OccasionIllustration occasion="invitation" size={72} />
        </Row>
        <Column gap="xs">
          <Text role="heading" variant="subtitle" color="onHero">
            {t('telegrams.entry.headline')}
          </Text>
          <Text variant="small" color="onHeroSecondary">
            {t('telegrams.entry.description')}
          </Text>
        </Column>
        <Text variant="smallStrong" color="onHero">
          {price
            ? t('telegrams.entry.price', { fee: formatMoney(price.fee) })
            : t('telegrams.entry.flatPrice')}
        </Text>
        <Button
          variant="accent"
          icon={hasDraft ? 'create' : 'paper-plane'}
          label={t(hasDraft ? 'telegrams.entry.continueDraft' : 'telegrams.send')}
          onPress={() => navigation.navigate('TelegramComposer')}
        />
      </HeroCard>
      <MenuGroup>
        {member && (
          <MenuItem
            icon="mail"
            label={t('telegrams.list.title')}
            description={t('telegrams.entry.listHint')}
            onPress={() => navigation.navigate('Telegrams')}
          />
        )}
        <MenuItem
          icon="search"
          label={t('telegrams.lookup.title')}
          description={t('telegrams.entry.lookupHint')}
          onPress={() => navigation.navigate('TelegramLookup')}
        />
      </MenuGroup>
      {member ? (
        <Section title={t('telegrams.entry.savedItems')}>
          <MenuGroup>
            <MenuItem
              icon="document-text"
              label={t('savedItems.texts.title')}
              onPress={() => navigation.navigate('SavedTexts')}
            />
            <MenuItem
              icon="people"
              label={t('savedItems.recipients.title')}
              onPress={() => navigation.navigate('SavedRecipients')}
            />
          </MenuGroup>
        </Section>
      ) : (
        <TelegramFacts />
      )}
    </Screen>
  );
}
