import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The request that `onConfirm` starts: shows its progress, and needs a connection. */
  mutation?: { isPending: boolean };
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  mutation,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <Button
        variant="destructive"
        label={confirmLabel}
        isLoading={mutation?.isPending}
        requiresConnection={mutation !== undefined}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
