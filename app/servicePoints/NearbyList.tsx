import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import type { ServicePoint } from '@/lib/api/servicePoints';

import { OriginRow } from './OriginRow';
import { PointActions } from './PointActions';
import { PointDetails } from './PointDetails';
import { PointList } from './PointList';
import { PointSearchField } from './PointSearchField';
import { ProvinceSheet } from './ProvinceSheet';
import { TypeChips } from './TypeChips';
import { useRoutePlan } from './useRoutePlan';
import { useSearchOrigin } from './useSearchOrigin';
import { useTypeFilter } from './useTypeFilter';

/** The Nearby tab of a build that cannot show a map. */
export function NearbyList() {
  const { t } = useTranslation();
  const filter = useTypeFilter();
  const origin = useSearchOrigin();
  const plan = useRoutePlan();
  const [selectedPoint, setSelectedPoint] = useState<ServicePoint>();

  const closePoint = () => {
    plan.clear();
    setSelectedPoint(undefined);
  };

  return (
    <Screen
      title={t('servicePoints.title')}
      isScrollable={false}
      toolbar={
        <>
          <PointSearchField />
          <TypeChips filter={filter} />
        </>
      }
    >
      <PointList
        origin={origin.position}
        isOriginPending={origin.isPending}
        types={filter.types}
        header={<OriginRow origin={origin} onLocate={() => void origin.locate()} />}
        onSelect={setSelectedPoint}
      />
      {selectedPoint && (
        <Sheet isOpen title={selectedPoint.name} onClose={closePoint}>
          <PointDetails point={selectedPoint} />
          <PointActions point={selectedPoint} plan={plan} />
        </Sheet>
      )}
      {origin.isProvinceSheetOpen && (
        <ProvinceSheet
          selectedName={origin.provinceName}
          onChange={origin.chooseProvince}
          onClose={() => origin.setIsProvinceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
