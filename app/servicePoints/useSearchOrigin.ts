import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useMapProvinceStore, type ProvinceCentre } from '@/lib/servicePoints/mapProvinceStore';
import { useUserLocation } from '@/lib/servicePoints/useUserLocation';
import type { Coordinates } from '@/lib/services/mapServices';
import { useServices } from '@/lib/services/servicesContext';

const MAX_POSITION_WAIT_MS = 3000;

/** Where "near" is: the user's location if it is known, otherwise the chosen province. */
export function useSearchOrigin() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const location = useUserLocation();
  const province = useMapProvinceStore();
  const [isProvincePreferred, setIsProvincePreferred] = useState(false);
  const [isProvinceSheetOpen, setIsProvinceSheetOpen] = useState(false);
  const [hasWaitTimedOut, setHasWaitTimedOut] = useState(false);
  const userPosition = isProvincePreferred ? undefined : location.position;

  useEffect(() => {
    if (!location.isPending) return;
    const timer = setTimeout(() => setHasWaitTimedOut(true), MAX_POSITION_WAIT_MS);
    return () => clearTimeout(timer);
  }, [location.isPending]);

  /** Resolves to the position; without one, asks for a province instead. */
  async function locate(): Promise<Coordinates | undefined> {
    const { position, failure = 'unavailable' } = await location.locate();
    if (position) {
      setIsProvincePreferred(false);
      return position;
    }
    const action = { label: t('settings.title'), onPress: () => void openSystemSettings() };
    showToast({ kind: 'info', message: t(`servicePoints.locationFailures.${failure}`), action });
    setIsProvinceSheetOpen(true);
    return undefined;
  }

  function chooseProvince(chosenProvince: ProvinceCentre) {
    useMapProvinceStore.setState(chosenProvince);
    setIsProvincePreferred(location.isPending || location.position !== undefined);
  }

  return {
    position: userPosition ?? province,
    /** `undefined` while the origin is the user's location. */
    provinceName: userPosition ? undefined : province.name,
    /** The user's position may be about to replace the province, so nothing should load yet. */
    isPending: location.isPending && !isProvincePreferred && !hasWaitTimedOut,
    isLocating: location.isLocating,
    isProvinceSheetOpen,
    setIsProvinceSheetOpen,
    locate,
    chooseProvince,
  };
}

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;
