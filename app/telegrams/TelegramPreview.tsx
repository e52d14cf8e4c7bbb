import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Decoration } from '@/components/Decoration';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Telegram } from '@/lib/api/telegrams';
import { createThemedStyles, radius, space } from '@/theme';

import { AirmailStripes } from './illustrations/AirmailStripes';
import { OccasionIllustration } from './illustrations/OccasionIllustration';

const BORDER_WIDTH = 7;

type Props = Pick<Telegram, 'occasion' | 'text' | 'senderName'> & { recipientName: string };

/** The card as its recipient will read it. */
export function TelegramPreview({ occasion, recipientName, text, senderName }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.border}>
      <AirmailStripes />
      <Column accessible gap="sm" style={styles.paper}>
        <Row gap="sm">
          <Column fill>
            <Text variant="caption" color="textSecondary">
              {t(`telegrams.occasions.${occasion}.name`)}
            </Text>
            <Text variant="heading">{t('telegrams.addressedTo', { recipientName })}</Text>
          </Column>
          <Decoration>
            <OccasionIllustration occasion={occasion} size={64} />
          </Decoration>
        </Row>
        <Text>{text}</Text>
        <Text variant="bodyStrong" align="right">
          {senderName}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  border: {
    padding: BORDER_WIDTH,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  paper: {
    padding: space.lg,
    borderRadius: radius.card - BORDER_WIDTH,
    backgroundColor: colors.surface,
  },
}));
