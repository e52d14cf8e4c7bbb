import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import type { ServicePoint } from '@/lib/api/servicePoints';

import { useOpeningLabel } from './useOpeningLabel';

/** "Branch · Closed · Opens at 13:30" */
export function PointStatus({ point }: { point: ServicePoint }) {
  const { t } = useTranslation();
  const { isOpen, label, detail } = useOpeningLabel(point);
  return (
    <Text variant="caption" color="textSecondary">
      {`${t(`servicePoints.types.${point.type}`)} · `}
      <Text variant="captionStrong" color={isOpen ? 'success' : 'warning'}>
        {label}
      </Text>
      {detail !== undefined && ` · ${detail}`}
    </Text>
  );
}
