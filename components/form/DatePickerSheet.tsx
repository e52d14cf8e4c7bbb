import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/lib/services/AppServices';
import { useServices } from '@/lib/services/servicesContext';
import { useLanguage } from '@/lib/settings/settingsStore';
import { useActiveColorScheme, useColors } from '@/theme';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Column } from '../Stack';

type Props = Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate' | 'onChange'> & {
  isOpen: boolean;
  onClose: () => void;
  title: string;
};

/** The platform's calendar: its own dialog on Android, in a sheet elsewhere. */
export function DatePickerSheet({ isOpen, onClose, title, onChange, ...dateProps }: Props) {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const language = useLanguage();
  const colorScheme = useActiveColorScheme();
  const colors = useColors();
  if (!isOpen) return null;

  const picker = (
    <datePicker.View
      {...dateProps}
      language={language}
      colorScheme={colorScheme}
      accentColor={colors.brand}
      onChange={(date) => {
        if (datePicker.isDialog) onClose();
        onChange(date);
      }}
      onDismiss={onClose}
    />
  );
  if (datePicker.isDialog) return picker;
  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <Column align="center">{picker}</Column>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
