import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/steps/StepScreen';
import { useStepFlow } from '@/components/steps/useStepFlow';
import { useCreateConsignment, type Consignment } from '@/lib/api/consignments';
import { playHaptic } from '@/lib/device/haptics';
import { useFormat } from '@/lib/format/useFormat';

import { OrderPaymentSheet } from '../OrderPaymentSheet';
import {
  createConsignmentSchema,
  CUSTOMS_FIELDS,
  toConsignmentInput,
  type ConsignmentValues,
} from './consignmentForm';
import { ParcelStep } from './ParcelStep';
import { RecipientStep } from './RecipientStep';
import { ReviewStep } from './ReviewStep';
import { SenderStep } from './SenderStep';
import { useReviewQuote } from './useReviewQuote';

export function SendParcelFlow({ defaultValues }: { defaultValues: ConsignmentValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const flow = useStepFlow({
    draftName: 'consignment',
    schema: createConsignmentSchema(t),
    defaultValues,
    steps: [
      { name: 'sender', title: t('consignments.steps.sender'), fields: ['sender'] },
      { name: 'recipient', title: t('consignments.steps.recipient'), fields: ['recipient'] },
      {
        name: 'parcel',
        title: t('consignments.steps.parcel'),
        fields: ['parcel', ...CUSTOMS_FIELDS],
      },
      { name: 'review', title: t('consignments.steps.review'), fields: ['pickupDate'] },
    ],
  });
  const { form } = flow;
  const reviewQuote = useReviewQuote(form, flow.step.name === 'review');
  const { isOrder, quote, pickupDate } = reviewQuote;
  const createMutation = useCreateConsignment();
  const [isPaying, setIsPaying] = useState(false);

  const showCreated = ({ id, kind }: Consignment) => {
    if (kind === 'order') return setIsPaying(true);
    playHaptic('success');
    navigation.dispatch(
      StackActions.replace('ConsignmentDetail', { consignmentId: id, isNew: true }),
    );
  };

  const createConsignment = (values: ConsignmentValues, idempotencyKey: string) => {
    if (!quote) return;
    const body = toConsignmentInput(values, { pickupDate, confirmedFee: quote.fee });
    createMutation.mutate(
      { body, idempotencyKey },
      { onSuccess: showCreated, onError: flow.showServerError },
    );
  };

  const payLabel = quote
    ? t('payments.payAmount', { fee: formatMoney(quote.fee) })
    : t('payments.pay');

  return (
    <>
      <StepScreen
        flow={flow}
        title={t('consignments.sendTitle')}
        contentByStep={{
          sender: <SenderStep form={form} />,
          recipient: <RecipientStep form={form} />,
          parcel: <ParcelStep form={form} />,
          review: <ReviewStep form={form} reviewQuote={reviewQuote} onEdit={flow.editStep} />,
        }}
        submitButton={{
          icon: isOrder ? 'lock-closed' : 'barcode-outline',
          label: isOrder ? payLabel : t('consignments.form.getBarcode'),
          disabled: !quote,
          isLoading: createMutation.isPending,
        }}
        onSubmit={createConsignment}
      />
      {createMutation.data && (
        <OrderPaymentSheet
          order={createMutation.data}
          isOpen={isPaying}
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  );
}
