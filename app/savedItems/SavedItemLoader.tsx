import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, type QueryState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';

type Props<Item> = {
  kind: 'texts' | 'recipients';
  /** `undefined` for a new item. */
  id: string | undefined;
  query: QueryState<Item[]>;
  children: (item: Item | undefined) => ReactNode;
};

/** Mounts an editor once its item has loaded: a form reads its default values only once. */
export function SavedItemLoader<Item extends { id: string }>({
  kind,
  id,
  query,
  children,
}: Props<Item>) {
  const { t } = useTranslation();
  if (!id || query.data) return children(query.data?.find((item) => item.id === id));
  return (
    <Screen title={t(`savedItems.${kind}.editTitle`)}>
      <QueryFallback query={query} skeleton={<CardListSkeleton count={1} />} />
    </Screen>
  );
}
