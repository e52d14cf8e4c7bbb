import { useWatch } from 'react-hook-form';

import { useConsignmentQuote, usePickupOptions } from '@/lib/api/consignments';

import { toQuoteQuery, type StepProps } from './consignmentForm';

/** The pickup day and the price on the review. Requests no quote while `isReview` is false. */
export function useReviewQuote(form: StepProps['form'], isReview: boolean) {
  // Earlier steps watch nothing, so that typing does not re-render the whole flow.
  const values = useWatch({
    control: form.control,
    compute: (current) => (isReview ? current : null),
  });
  const optionsQuery = usePickupOptions();
  const isOrder = values?.kind === 'order';
  const dates = optionsQuery.data?.dates ?? [];
  // A day chosen in an older draft may no longer be on offer.
  const pickupDate = isOrder
    ? (dates.find((date) => date === values.pickupDate) ?? dates[0])
    : undefined;
  const isAwaitingOptions = isOrder && !pickupDate;
  const quoteQuery = useConsignmentQuote(
    values && !isAwaitingOptions ? toQuoteQuery(values, pickupDate) : null,
  );
  const { error, isPaused } = isAwaitingOptions ? optionsQuery : quoteQuery;

  return {
    isOrder,
    pickupOptions: optionsQuery.data,
    pickupDate,
    quote: error ? undefined : quoteQuery.data,
    error,
    isPaused,
    retry() {
      void optionsQuery.refetch();
      if (!isAwaitingOptions) void quoteQuery.refetch();
    },
  };
}

export type ReviewQuote = ReturnType<typeof useReviewQuote>;
