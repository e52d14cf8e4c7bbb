import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { PayButton } from '@/components/payment/PayButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { useShareText } from '@/components/useShareText';
import { isNotFoundError } from '@/lib/api/errors';
import { useTelegram, type Telegram } from '@/lib/api/telegrams';
import { useMember } from '@/lib/auth/authStore';
import {
  forgetTelegram,
  rememberTelegram,
  useRememberedTelegram,
  type RememberedTelegram,
} from '@/lib/telegrams/rememberedTelegramsStore';

import { TelegramPaymentSheet } from '../TelegramPaymentSheet';
import { CancelAction } from './CancelAction';
import { TelegramDetails } from './TelegramDetails';

function renderAction(telegram: Telegram) {
  if (telegram.status === 'pending_payment') {
    return (
      <PayButton
        amount={telegram.fee}
        renderSheet={(sheetProps) => <TelegramPaymentSheet telegram={telegram} {...sheetProps} />}
      />
    );
  }
  if (telegram.status === 'paid') return <CancelAction telegram={telegram} />;
  return null;
}

export function TelegramDetailScreen({ route, navigation }: ScreenProps<'TelegramDetail'>) {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { telegramId } = route.params;
  const member = useMember();
  const remembered = useRememberedTelegram(telegramId);
  const telegramQuery = useTelegram(telegramId);
  const { data: telegram, error } = telegramQuery;
  const isNotFound = !telegram && (isNotFoundError(error) || (!member && !remembered));

  const shareReference = (reference: string) =>
    shareText(t('telegrams.shareMessage', { reference }));

  const removeFromPhone = (entry: RememberedTelegram) => {
    navigation.goBack();
    forgetTelegram(entry.id);
    showToast({
      message: t('telegrams.detail.removed'),
      action: { label: t('common.undo'), onPress: () => rememberTelegram(entry) },
    });
  };

  return (
    <Screen
      title={t('telegrams.title')}
      updatedAt={telegramQuery.dataUpdatedAt}
      onRefresh={isNotFound ? undefined : telegramQuery.refetch}
      actions={
        telegram && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => shareReference(telegram.reference)}
          />
        )
      }
      footer={telegram && renderAction(telegram)}
    >
      {isNotFound ? (
        <EmptyState
          illustration={<SearchIllustration />}
          title={t('telegrams.detail.notFoundTitle')}
          message={t('telegrams.detail.notFoundMessage')}
          action={{
            label: t('telegrams.lookup.title'),
            onPress: () => navigation.popTo('TelegramLookup'),
          }}
        />
      ) : (
        <QueryView query={telegramQuery} skeleton={<DetailSkeleton />}>
          {(loadedTelegram) => <TelegramDetails telegram={loadedTelegram} />}
        </QueryView>
      )}
      {remembered && (
        <Button
          variant="text"
          size="small"
          label={t('telegrams.detail.removeFromPhone')}
          onPress={() => removeFromPhone(remembered)}
        />
      )}
    </Screen>
  );
}
