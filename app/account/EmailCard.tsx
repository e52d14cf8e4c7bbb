import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { User } from '@/lib/auth/authStore';

export function EmailCard({ member }: { member: User }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="smallStrong">{t('auth.email')}</Text>
        {member.emailVerified ? (
          <Badge tone="success" icon="checkmark-circle" label={t('account.verified')} />
        ) : (
          <Badge tone="warning" icon="alert-circle" label={t('account.unverified')} />
        )}
      </Row>
      <Text selectable variant="small">
        {member.email}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('account.emailIsFixed')}
      </Text>
    </Card>
  );
}
