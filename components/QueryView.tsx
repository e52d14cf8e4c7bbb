import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, NetworkError } from '@/lib/api/errors';
import { checkConnection } from '@/lib/connectivity/connectivityStore';

import { EmptyState } from './EmptyState';
import { ErrorIllustration } from './illustrations/ErrorIllustration';
import { OfflineIllustration } from './illustrations/OfflineIllustration';

export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
};

type Props<Data> = {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Shows a query's data, however old, and otherwise its offline, error or loading state. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>) {
  return query.data === undefined ? (
    <QueryFallback query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton }: Omit<Props<unknown>, 'children'>) {
  const { t } = useTranslation();
  const retryAction = {
    label: t('common.retry'),
    icon: 'refresh',
    isLoading: query.isFetching,
    onPress: () => {
      checkConnection();
      void query.refetch();
    },
  } as const;

  if (query.isPaused || query.error instanceof NetworkError) {
    return (
      <EmptyState
        illustration={<OfflineIllustration />}
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration={<ErrorIllustration />}
        title={t('common.loadFailedTitle')}
        message={getErrorMessage(query.error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
}
