import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { limits } from '@/lib/validation/limits';

import { usePointSearchStore } from './pointSearchStore';

type Props = Omit<Parameters<typeof SearchField>[0], 'label' | 'value' | 'onChangeText'>;

export function PointSearchField(props: Props) {
  const { t } = useTranslation();
  const { searchText } = usePointSearchStore();
  return (
    <SearchField
      label={t('servicePoints.search')}
      maxLength={limits.servicePointSearchLength}
      value={searchText}
      onChangeText={(text) => usePointSearchStore.setState({ searchText: text })}
      {...props}
    />
  );
}
