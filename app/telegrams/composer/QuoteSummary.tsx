import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Separator } from '@/components/Separator';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { SummaryRow } from '@/components/SummaryRow';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import type { TelegramQuote } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { useTelegramTime } from '../useTelegramTime';

type Props = { query: UseQueryResult<TelegramQuote>; onEditDelivery: () => void };

/** The delivery time, cancellation deadline and fee, or why there are none. */
export function QuoteSummary({ query, onEditDelivery }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatDayAndTime } = useTelegramTime();
  const { data: quote, error } = query;

  if (error) {
    // The chosen time can pass while the draft waits.
    const [scheduleError] = error instanceof ApiError ? error.fieldErrors : [];
    const action = scheduleError
      ? { label: t('telegrams.composer.chooseNewTime'), onPress: onEditDelivery }
      : { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <>
        <Notice tone="error" message={scheduleError?.message ?? getErrorMessage(error)} />
        <Button variant="secondary" size="small" {...action} />
      </>
    );
  }
  if (!quote && query.isPaused) return <Notice message={t('telegrams.composer.feeOffline')} />;
  if (!quote) {
    return (
      <SkeletonGroup>
        <Card>
          <Skeleton height={20} />
          <Skeleton height={20} />
          <Skeleton height={39} />
        </Card>
      </SkeletonGroup>
    );
  }

  return (
    <Card>
      <SummaryRow label={t('telegrams.delivery')} value={formatDayAndTime(quote.deliverAt)} />
      {quote.cancelDeadline ? (
        <SummaryRow
          label={t('telegrams.cancelDeadline')}
          value={formatDayAndTime(quote.cancelDeadline)}
        />
      ) : (
        <Notice tone="warning" message={t('telegrams.composer.notCancellable')} />
      )}
      <Separator />
      <SummaryRow isTotal label={t('common.total')} value={formatMoney(quote.fee)} />
    </Card>
  );
}
