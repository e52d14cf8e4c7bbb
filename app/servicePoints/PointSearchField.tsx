import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { limits } from '@/lib/validation/limits';

import { usePointSearchStore } from './pointSearchStore';

type Props = Omit<Parameters<typeof SearchField>[0], 'label' | 'value' | 'onChangeText'>;

export function PointSearchField(props: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(() => usePointSearchStore.getState().searchText);
  const searchText = useDebouncedValue(text);

  useEffect(() => usePointSearchStore.setState({ searchText }), [searchText]);

  return (
    <SearchField
      label={t('servicePoints.search')}
      maxLength={limits.servicePointSearchLength}
      value={text}
      onChangeText={setText}
      {...props}
    />
  );
}
