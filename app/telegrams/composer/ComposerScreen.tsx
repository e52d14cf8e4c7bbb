import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/steps/StepScreen';
import { useStepFlow } from '@/components/steps/useStepFlow';
import { toAddress } from '@/lib/address/addressForm';
import { useSavedRecipients, useSavedTexts } from '@/lib/api/savedItems';
import { useCreateTelegram, useDeliveryOptions, useTelegramQuote } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

import { TelegramPaymentSheet } from '../TelegramPaymentSheet';
import { createComposerSchema, EMPTY_TELEGRAM, type ComposerValues } from './composerForm';
import { DeliveryStep } from './DeliveryStep';
import { OccasionStep } from './OccasionStep';
import { RecipientStep } from './RecipientStep';
import { ReviewStep } from './ReviewStep';
import { SenderStep } from './SenderStep';
import { TextStep } from './TextStep';

export function ComposerScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const flow = useStepFlow({
    draftName: 'telegram',
    schema: createComposerSchema(t),
    defaultValues: EMPTY_TELEGRAM,
    steps: [
      { name: 'occasion', title: t('telegrams.steps.occasion'), fields: ['occasion'] },
      { name: 'text', title: t('telegrams.steps.text'), fields: ['text'] },
      { name: 'recipient', title: t('telegrams.steps.recipient'), fields: ['recipient'] },
      { name: 'sender', title: t('telegrams.steps.sender'), fields: ['senderName', 'senderPhone'] },
      {
        name: 'delivery',
        title: t('telegrams.steps.delivery'),
        fields: ['deliverOn', 'deliveryHour'],
      },
      { name: 'review', title: t('telegrams.steps.review'), fields: [] },
    ],
  });
  const { form } = flow;
  const [deliverOn, deliveryHour] = useWatch({
    control: form.control,
    name: ['deliverOn', 'deliveryHour'],
  });
  const quoteQuery = useTelegramQuote({ deliverOn, deliveryHour }, flow.step.name === 'review');
  const fee = quoteQuery.error ? undefined : quoteQuery.data?.fee;
  // Loaded ahead, so that later steps open complete and their fields do not shift.
  useSavedTexts();
  useSavedRecipients();
  useDeliveryOptions();
  const createMutation = useCreateTelegram();
  const [isPaying, setIsPaying] = useState(false);

  const createTelegram = (values: ComposerValues) => {
    if (!fee) return;
    createMutation.mutate(
      { ...values, recipient: toAddress(values.recipient), confirmedFee: fee },
      { onSuccess: () => setIsPaying(true), onError: flow.showServerError },
    );
  };

  return (
    <>
      <StepScreen
        flow={flow}
        title={t('telegrams.title')}
        contentByStep={{
          occasion: <OccasionStep form={form} />,
          text: <TextStep form={form} />,
          recipient: <RecipientStep form={form} />,
          sender: <SenderStep form={form} />,
          delivery: <DeliveryStep form={form} />,
          review: <ReviewStep form={form} quoteQuery={quoteQuery} onEdit={flow.editStep} />,
        }}
        submitButton={{
          icon: 'lock-closed',
          label: fee ? t('payments.payAmount', { fee: formatMoney(fee) }) : t('payments.pay'),
          disabled: !fee,
          isLoading: createMutation.isPending,
        }}
        onSubmit={createTelegram}
      />
      {createMutation.data && (
        <TelegramPaymentSheet
          telegram={createMutation.data}
          isOpen={isPaying}
          onClose={() => setIsPaying(false)}
        />
      )}
    </>
  );
}
