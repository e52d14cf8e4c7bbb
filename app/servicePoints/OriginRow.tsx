import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, space } from '@/theme';

import type { SearchOrigin } from './useSearchOrigin';

type Props = { origin: SearchOrigin; isMapCentre?: boolean; onLocate: () => void };

/** Says where the list's distances are measured from, and lets the user change it. */
export function OriginRow({ origin, isMapCentre = false, onLocate }: Props) {
  const { t } = useTranslation();
  const province = origin.provinceName;

  const getOriginLabel = () => {
    if (origin.isPending) return t('servicePoints.findingLocation');
    if (isMapCentre) return t('servicePoints.nearMapCentre');
    return province ? t('servicePoints.nearProvince', { province }) : t('servicePoints.nearYou');
  };

  return (
    <Row wrap justify="space-between">
      <Touchable
        accessibilityHint={t('servicePoints.chooseProvince')}
        onPress={() => origin.setIsProvinceSheetOpen(true)}
        style={styles.origin}
      >
        <Text variant="smallStrong" style={styles.label}>
          {getOriginLabel()}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      {province !== undefined && !origin.isPending && (
        <Button
          variant="text"
          size="small"
          label={t('servicePoints.useLocation')}
          isLoading={origin.isLocating}
          onPress={onLocate}
          style={styles.locate}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
  locate: { paddingHorizontal: 0 },
});
