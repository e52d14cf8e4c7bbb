import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { CardHeader } from '@/components/CardHeader';
import { CardListSkeleton } from '@/components/Skeleton';
import { useTelegram } from '@/lib/api/telegrams';
import type { RememberedTelegram } from '@/lib/telegrams/rememberedTelegramsStore';

import { TelegramCard } from './TelegramCard';

/** Shows at least the reference, which the phone knows without a connection. */
export function RememberedTelegramCard({ id, reference }: RememberedTelegram) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: telegram, isLoading } = useTelegram(id);
  if (telegram) return <TelegramCard telegram={telegram} />;
  if (isLoading) return <CardListSkeleton count={1} />;

  return (
    <Card onPress={() => navigation.navigate('TelegramDetail', { telegramId: id })}>
      <CardHeader
        icon="mail"
        tone="neutral"
        title={reference}
        subtitle={t('telegrams.lookup.statusUnavailable')}
      />
    </Card>
  );
}
