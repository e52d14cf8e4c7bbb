import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Decoration } from '@/components/Decoration';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCacheTelegram, type Telegram } from '@/lib/api/telegrams';

import { OccasionIllustration } from './illustrations/OccasionIllustration';
import { toneByStatus } from './statusTones';
import { useTelegramTime } from './useTelegramTime';

/** A telegram's status at a glance. Opens its detail. */
export function TelegramCard({ telegram }: { telegram: Telegram }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useTelegramTime();
  const cacheTelegram = useCacheTelegram();
  const { status } = telegram;

  const openDetail = () => {
    cacheTelegram(telegram);
    navigation.navigate('TelegramDetail', { telegramId: telegram.id });
  };

  return (
    <Card onPress={openDetail}>
      <Row gap="md">
        <Decoration>
          <OccasionIllustration occasion={telegram.occasion} size={56} />
        </Decoration>
        <Column fill gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {telegram.recipient.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {telegram.text}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <Column style={styles.facts}>
          <Text variant="captionStrong">{formatDayAndTime(telegram.deliverAt)}</Text>
          <Text isUnbreakable variant="caption" color="textSecondary">
            {telegram.reference}
          </Text>
        </Column>
        <Badge tone={toneByStatus[status]} label={t(`telegrams.status.${status}`)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { flexShrink: 1 },
});
