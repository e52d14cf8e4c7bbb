import { useWatch } from 'react-hook-form';

import { useConsignmentQuote, usePickupOptions } from '@/lib/api/consignments';

import { toQuoteQuery, type StepProps } from './consignmentForm';

/** The pickup day and the price on the review. Requests no quote while `isReview` is false. */
export function useReviewQuote(form: StepProps['form'], isReview: boolean) {
  const { control } = form;
  const [kind, chosenDate] = useWatch({ control, name: ['kind', 'pickupDate'] });
  // Only other steps change these values; watching them would re-render the flow on each keystroke.
  const quoteInput = isReview ? toQuoteQuery(form.getValues()) : null;
  const optionsQuery = usePickupOptions();
  const isOrder = kind === 'order';
  const dates = optionsQuery.data?.dates ?? [];
  // A day chosen in an older draft may no longer be on offer.
  const pickupDate = isOrder ? (dates.find((date) => date === chosenDate) ?? dates[0]) : undefined;
  const isAwaitingOptions = isOrder && !pickupDate;
  // Quoting the draft's day meanwhile saves a second round of requests.
  const quotedDate = isAwaitingOptions ? chosenDate : pickupDate;
  const quoteQuery = useConsignmentQuote(
    quoteInput && quotedDate !== '' ? { ...quoteInput, pickupDate: quotedDate } : null,
  );
  const { error, isPaused } = isAwaitingOptions ? optionsQuery : quoteQuery;

  return {
    isOrder,
    pickupOptions: optionsQuery.data,
    pickupDate,
    quote: error || isAwaitingOptions ? undefined : quoteQuery.data,
    error,
    isPaused,
    retry() {
      void optionsQuery.refetch();
      if (!isAwaitingOptions) void quoteQuery.refetch();
    },
  };
}

export type ReviewQuote = ReturnType<typeof useReviewQuote>;
