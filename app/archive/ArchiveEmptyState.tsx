import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ParcelIllustration } from '@/components/illustrations/ParcelIllustration';
import { NoMatchesState } from '@/components/NoMatchesState';

import type { StatusFilter } from './archiveFilters';

type Props = { statusFilter: StatusFilter; searchText: string; onShowAll: () => void };

/** Says why the list has no entry: the search, the filter, or that nothing is saved. */
export function ArchiveEmptyState({ statusFilter, searchText, onShowAll }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAllAction = { label: t('archive.showAll'), onPress: onShowAll };
  const trackAction = {
    label: t('archive.trackShipment'),
    onPress: () => navigation.navigate('Track'),
  };

  if (searchText !== '') return <NoMatchesState searchText={searchText} action={showAllAction} />;
  return (
    <EmptyState
      illustration={<ParcelIllustration />}
      title={t(`archive.empty.${statusFilter}.title`)}
      message={t(`archive.empty.${statusFilter}.message`)}
      action={statusFilter === 'all' ? trackAction : showAllAction}
    />
  );
}
