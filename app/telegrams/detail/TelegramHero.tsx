import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { HeroCard } from '@/components/HeroCard';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Telegram } from '@/lib/api/telegrams';

import { useTelegramTime } from '../useTelegramTime';

export function TelegramHero({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTelegramTime();
  const { status, reference, failureReason, deliverAt, closedAt } = telegram;
  const explanation = failureReason
    ? t(`telegrams.failureReasons.${failureReason}`)
    : t(`telegrams.statusHints.${status}`, { time: formatDayAndTime(closedAt ?? deliverAt) });

  return (
    <HeroCard>
      <Column gap="xxs">
        <Text role="heading" aria-live="polite" variant="title" color="onHero">
          {t(`telegrams.status.${status}`)}
        </Text>
        <Text variant="small" color="onHero">
          {explanation}
        </Text>
      </Column>
      <Separator color="heroOverlay" />
      <Row gap="sm">
        <Column fill>
          <Text variant="caption" color="onHeroSecondary">
            {t('telegrams.reference')}
          </Text>
          <Text variant="bodyStrong" color="onHero">
            {reference}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          variant="onHero"
          label={t('telegrams.detail.copyReference')}
          onPress={() => copyText(reference)}
        />
      </Row>
    </HeroCard>
  );
}
