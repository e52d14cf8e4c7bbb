import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { showErrorToast, showToast } from '@/components/Toast';
import { useMemberAction } from '@/components/useMemberAction';
import { useAddToBasket, type BasketLine } from '@/lib/api/basket';
import type { Product } from '@/lib/api/catalogue';

import { QuantityStepper } from '../QuantityStepper';

type Props = { product: Product; basketLine: BasketLine | undefined };

export function AddToBasketBar({ product, basketLine }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToBasket = useAddToBasket();
  const remainingQty = basketLine ? basketLine.maxQty - basketLine.qty : product.maxQty;
  const [chosenQty, setChosenQty] = useState(1);
  const qty = Math.max(1, Math.min(chosenQty, remainingQty));
  const viewBasketAction = {
    label: t('shop.viewBasket'),
    onPress: () => navigation.navigate('Basket'),
  };

  const addLine = useMemberAction(() => {
    addToBasket.mutateAsync({ productId: product.id, qty }).then(() => {
      setChosenQty(1);
      showToast({ message: t('shop.addedToBasket'), action: viewBasketAction });
    }, showErrorToast);
  });

  if (remainingQty <= 0) {
    return basketLine ? (
      <Button icon="basket" {...viewBasketAction} />
    ) : (
      <Button disabled label={t('shop.soldOut')} onPress={addLine} />
    );
  }
  return (
    <Row wrap gap="sm">
      <QuantityStepper isLarge qty={qty} maxQty={remainingQty} onChange={setChosenQty} />
      <Button
        fill
        requiresConnection
        label={t('shop.addToBasket')}
        isLoading={addToBasket.isPending}
        onPress={addLine}
      />
    </Row>
  );
}
