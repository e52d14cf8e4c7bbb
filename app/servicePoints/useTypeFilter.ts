import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';

import type { TabParams } from '@/app/navigation/types';
import type { ServicePointType } from '@/lib/api/servicePoints';

import { POINT_TYPES } from './pointTypes';

/** The types to show. Each navigation with a `type` parameter replaces the selection. */
export function useTypeFilter() {
  const { params } = useRoute<RouteProp<TabParams, 'Nearby'>>();
  const [selection, setSelection] = useState<{
    params: typeof params;
    types: ServicePointType[];
  }>();
  // A deep link can carry any text, so an unknown type selects nothing.
  const selectedTypes =
    selection && selection.params === params
      ? selection.types
      : POINT_TYPES.filter((type) => type === params?.type);

  return {
    selectedTypes,
    /** With no chip selected, every type shows. */
    types: selectedTypes.length > 0 ? selectedTypes : POINT_TYPES,
    toggleType: (toggledType: ServicePointType) =>
      setSelection({
        params,
        types: POINT_TYPES.filter(
          (type) => selectedTypes.includes(type) !== (type === toggledType),
        ),
      }),
    clearTypes: () => setSelection({ params, types: [] }),
  };
}

export type TypeFilter = ReturnType<typeof useTypeFilter>;
