import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showErrorToast, showToast } from '@/components/Toast';

type Props = {
  labels: Record<'action' | 'title' | 'confirm' | 'keep' | 'done', string>;
  /** What cancelling does, including any refund. */
  message: string;
  mutation: { isPending: boolean; mutateAsync: () => Promise<unknown> };
  disabled?: boolean;
};

/** Cancels a telegram or a consignment after a confirmation. */
export function CancelPurchaseButton({ labels, message, mutation, disabled }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  // Toasts, because a change of status removes this component whichever side wins.
  const cancelPurchase = () =>
    void mutation
      .mutateAsync()
      .then(() => showToast({ message: labels.done }), showErrorToast)
      .finally(() => setIsConfirming(false));

  return (
    <>
      <Button
        requiresConnection
        variant="destructive"
        label={labels.action}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={labels.title}
        message={message}
        confirmLabel={labels.confirm}
        cancelLabel={labels.keep}
        mutation={mutation}
        onConfirm={cancelPurchase}
      />
    </>
  );
}
