import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormCheckbox } from '@/components/form/Checkbox';
import { showSubmitError } from '@/components/form/showSubmitError';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { toAddress } from '@/lib/address/addressForm';
import type { Basket } from '@/lib/api/basket';
import { useCheckOut } from '@/lib/api/shopOrders';
import type { Schemas } from '@/lib/api/types';
import { useOpenLegalDocument } from '@/lib/legal/useOpenLegalDocument';

import { OrderPaymentSheet } from '../OrderPaymentSheet';
import { PriceSummary } from '../PriceSummary';
import { DeliveryAddressSection } from './DeliveryAddressSection';
import { useCheckoutForm } from './useCheckoutForm';

type Props = { basket: Basket; previousAddress: Schemas['Address'] | undefined };

export function CheckoutForm({ basket, previousAddress }: Props) {
  const { t } = useTranslation();
  const form = useCheckoutForm(previousAddress);
  const checkOut = useCheckOut();
  const openLegalDocument = useOpenLegalDocument();

  const submitForm = form.handleSubmit(({ address }) =>
    checkOut.mutate(
      { basket, address: toAddress(address) },
      { onError: (error) => showSubmitError(form, error) },
    ),
  );

  return (
    <Screen
      title={t('shop.checkoutTitle')}
      footer={
        <Button
          requiresConnection
          icon="lock-closed"
          label={t('shop.continueToPayment')}
          isLoading={checkOut.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <DeliveryAddressSection form={form} />
      <Section title={t('shop.orderSummary')}>
        <PriceSummary lines={basket.lines} totals={basket} />
      </Section>
      <Card>
        <FormCheckbox control={form.control} name="termsAccepted" label={t('shop.acceptTerms')} />
        <Button
          variant="secondary"
          size="small"
          icon="document-text-outline"
          label={t('shop.readTerms')}
          onPress={() => openLegalDocument('distance-sales')}
        />
      </Card>
      <OrderPaymentSheet order={checkOut.data} onClose={checkOut.reset} />
    </Screen>
  );
}
