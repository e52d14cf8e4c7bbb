import { useTranslation } from 'react-i18next';

import { CardHeader } from '@/components/CardHeader';
import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';

type Props = { refund: Schemas['Refund'] | null };

/** A refund's progress and reference, for use inside a `Card`. Renders nothing without a refund. */
export function RefundStatusRow({ refund }: Props) {
  const { t } = useTranslation();
  if (!refund) return null;

  const isCompleted = refund.status === 'completed';
  return (
    <Column gap="sm">
      <CardHeader
        icon={isCompleted ? 'checkmark-circle' : 'time'}
        tone={isCompleted ? 'success' : 'warning'}
        title={t(`payments.refund.${refund.status}.title`)}
        subtitle={t(`payments.refund.${refund.status}.message`)}
      />
      <Separator />
      <Row gap="sm">
        <Column accessible fill>
          <Text variant="caption" color="textSecondary">
            {t('payments.refund.reference')}
          </Text>
          <Text isUnbreakable variant="bodyStrong">
            {refund.reference}
          </Text>
        </Column>
        <IconButton
          icon="copy-outline"
          variant="plain"
          label={t('payments.refund.copyReference')}
          onPress={() => copyText(refund.reference)}
        />
      </Row>
    </Column>
  );
}
