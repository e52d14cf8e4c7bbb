import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/form/SearchField';
import { limits } from '@/lib/validation/limits';

type Props = Omit<Parameters<typeof SearchField>[0], 'label'>;

export function PointSearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <SearchField
      label={t('servicePoints.search')}
      maxLength={limits.servicePointSearchLength}
      {...props}
    />
  );
}
