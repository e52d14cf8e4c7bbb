import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useBasket } from '@/lib/api/basket';

export function BasketButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBasket().data?.itemCount ?? 0;
  return (
    <IconButton
      icon="basket-outline"
      label={count > 0 ? t('shop.basketWithCount', { count }) : t('shop.basketTitle')}
      badgeCount={count}
      onPress={() => navigation.navigate('Basket')}
    />
  );
}
