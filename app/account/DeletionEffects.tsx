import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Separator } from '@/components/Separator';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';

const iconTileByEffect = {
  erased: { icon: 'trash-outline', tone: 'error' },
  kept: { icon: 'receipt-outline', tone: 'neutral' },
} as const;

/** What is still open for the member, and what deleting the account does to their data. */
export function DeletionEffects({
  readyParcelCount,
  pendingRefundCount,
}: Schemas['DeletionWarnings']) {
  const { t } = useTranslation();
  return (
    <>
      {readyParcelCount > 0 && (
        <Notice
          tone="warning"
          message={t('account.deletion.readyParcels', { count: readyParcelCount })}
        />
      )}
      {pendingRefundCount > 0 && (
        <Notice
          tone="warning"
          message={t('account.deletion.pendingRefunds', { count: pendingRefundCount })}
        />
      )}
      <Card>
        <EffectRow effect="erased" />
        <Separator />
        <EffectRow effect="kept" />
      </Card>
    </>
  );
}

function EffectRow({ effect }: { effect: keyof typeof iconTileByEffect }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      <IconTile {...iconTileByEffect[effect]} />
      <Column fill gap="xxs">
        <Text variant="smallStrong">{t(`account.deletion.${effect}Title`)}</Text>
        <Text variant="small" color="textSecondary">
          {t(`account.deletion.${effect}Message`)}
        </Text>
      </Column>
    </Row>
  );
}
