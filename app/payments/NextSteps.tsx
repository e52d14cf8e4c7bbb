import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { PurchaseKind } from '@/lib/payments/purchase';

const STEP_KEYS = ['firstStep', 'secondStep'] as const;

const stepIcons: Record<PurchaseKind, Record<(typeof STEP_KEYS)[number], IconName>> = {
  shop_order: { firstStep: 'receipt', secondStep: 'cube' },
  telegram: { firstStep: 'paper-plane', secondStep: 'time' },
  consignment: { firstStep: 'cube', secondStep: 'barcode' },
};

export function NextSteps({ kind }: { kind: PurchaseKind }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('payments.nextSteps')}
      </Text>
      {STEP_KEYS.map((stepKey) => (
        <Row key={stepKey} gap="md">
          <IconTile icon={stepIcons[kind][stepKey]} />
          <Column fill>
            <Text variant="small" color="textSecondary">
              {t(`payments.kinds.${kind}.${stepKey}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
