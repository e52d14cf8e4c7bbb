import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';

import { iconByPointType, POINT_TYPES } from './pointTypes';
import type { TypeFilter } from './useTypeFilter';

export function TypeChips({ filter }: { filter: TypeFilter }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={filter.selectedTypes.length === 0}
        onPress={filter.clearTypes}
      />
      {POINT_TYPES.map((type) => (
        <Chip
          key={type}
          icon={iconByPointType[type]}
          label={t(`servicePoints.types.${type}`)}
          isSelected={filter.selectedTypes.includes(type)}
          onPress={() => filter.toggleType(type)}
        />
      ))}
    </ChipRow>
  );
}
