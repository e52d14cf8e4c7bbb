import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { copyText } from '@/components/copyText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useShareText } from '@/components/useShareText';
import type { Purchase } from '@/lib/payments/purchase';

export function PaidReferenceCard({ purchase: { kind, reference } }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const shareReference = () => shareText(t('telegrams.shareMessage', { reference }));

  return (
    <Card>
      <Column accessible>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`payments.kinds.${kind}.referenceLabel`)}
        </Text>
        <Text selectable isUnbreakable variant="subtitle" color="brand" align="center">
          {reference}
        </Text>
      </Column>
      {/* A guest needs the reference to find the telegram from another phone. */}
      {kind === 'telegram' && (
        <Row wrap gap="sm">
          <Button
            fill
            variant="secondary"
            size="small"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => copyText(reference)}
          />
          <Button
            fill
            variant="secondary"
            size="small"
            icon="share-outline"
            label={t('common.share')}
            onPress={shareReference}
          />
        </Row>
      )}
    </Card>
  );
}
