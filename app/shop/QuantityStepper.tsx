import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { playHaptic } from '@/lib/device/haptics';
import { createThemedStyles, radius, space } from '@/theme';

type Props = {
  qty: number;
  maxQty: number;
  onChange: (qty: number) => void;
  disabled?: boolean;
  /** As high as a primary button. */
  isLarge?: boolean;
};

export function QuantityStepper({ qty, maxQty, onChange, disabled, isLarge }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeQty = (newQty: number) => {
    playHaptic('selection');
    // One press brings a quantity that exceeds the stock back down to it.
    onChange(Math.min(newQty, maxQty));
  };

  return (
    <View style={[styles.stepper, isLarge && styles.large]}>
      <IconButton
        icon="remove"
        variant="plain"
        label={t('shop.decrease')}
        disabled={disabled || qty <= 1}
        onPress={() => changeQty(qty - 1)}
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={t('shop.quantity', { qty })}
        style={styles.qty}
      >
        <Text variant="bodyStrong" align="center">
          {qty}
        </Text>
      </View>
      <IconButton
        icon="add"
        variant="plain"
        label={t('shop.increase')}
        disabled={disabled || qty >= maxQty}
        onPress={() => changeQty(qty + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
  large: { paddingVertical: 6 },
  qty: { minWidth: space.xl },
}));
