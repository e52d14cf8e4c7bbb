import { useTranslation } from 'react-i18next';

import { MenuItem } from '@/components/MenuGroup';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useServices } from '@/lib/services/servicesContext';

import { ProvinceSheet } from './ProvinceSheet';
import type { RoutePlan } from './useRoutePlan';

type Props = { plan: RoutePlan; onOpenMapsApp: () => void };

/** Asks where a route starts when the user's location is not available. */
export function StartPointPrompt({ plan, onOpenMapsApp }: Props) {
  const { t } = useTranslation();
  const { map, openSystemSettings } = useServices();
  const closePrompt = () => plan.setPrompt(undefined);

  if (plan.prompt === 'province') {
    return (
      <ProvinceSheet
        onChange={(province) => plan.chooseStart({ ...province, source: 'province' })}
        onClose={closePrompt}
      />
    );
  }
  return (
    <Sheet
      isOpen={plan.prompt === 'options'}
      title={t('servicePoints.start.title')}
      onClose={closePrompt}
    >
      {plan.failure && (
        <Text variant="small" color="textSecondary">
          {t(`servicePoints.locationFailures.${plan.failure}`)}
        </Text>
      )}
      <Column>
        {map.isAvailable && (
          <MenuItem
            icon="map"
            label={t('servicePoints.start.chooseOnMap')}
            onPress={() => plan.setPrompt('map')}
          />
        )}
        <MenuItem
          icon="flag"
          label={t('servicePoints.start.chooseProvince')}
          onPress={() => plan.setPrompt('province')}
        />
        <MenuItem
          icon="navigate"
          label={t('servicePoints.start.continueInMaps')}
          trailingIcon="open-outline"
          onPress={() => {
            closePrompt();
            onOpenMapsApp();
          }}
        />
        <MenuItem
          icon="locate"
          label={t(
            plan.userPosition ? 'servicePoints.useLocation' : 'servicePoints.start.enableLocation',
          )}
          trailingIcon={plan.userPosition ? undefined : 'open-outline'}
          onPress={() => void (plan.userPosition ? plan.startFromLocation() : openSystemSettings())}
        />
      </Column>
    </Sheet>
  );
}
