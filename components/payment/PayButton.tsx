import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useFormat } from '@/lib/format/useFormat';

type Props = {
  amount: string;
  renderSheet: (sheetProps: { isOpen: boolean; onClose: () => void }) => ReactNode;
};

/** Opens the payment sheet of a purchase that is still unpaid. */
export function PayButton({ amount, renderSheet }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        requiresConnection
        icon="lock-closed"
        label={t('payments.payAmount', { fee: formatMoney(amount) })}
        onPress={() => setIsOpen(true)}
      />
      {renderSheet({ isOpen, onClose: () => setIsOpen(false) })}
    </>
  );
}
