import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';

import { STATUS_FILTERS, type StatusFilter } from './archiveFilters';

type Props = { value: StatusFilter; onChange: (filter: StatusFilter) => void };

export function StatusChips({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {STATUS_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`archive.filters.${filter}`)}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
