import { useTranslation } from 'react-i18next';

import { copyText } from '@/components/copyText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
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
      <Row gap="md">
        <IconTile
          icon={isCompleted ? 'checkmark-circle' : 'time'}
          tone={isCompleted ? 'success' : 'warning'}
        />
        <Column accessible fill>
          <Text variant="bodyStrong">{t(`payments.refund.${refund.status}.title`)}</Text>
          <Text variant="small" color="textSecondary">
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
      <Text variant="caption" color="textSecondary">
        {t(`payments.refund.${refund.status}.message`)}
      </Text>
    </Column>
  );
}
