import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceTile } from '@/components/form/ChoiceTile';
import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { SelectField } from '@/components/form/PickerField';
import { Row } from '@/components/Stack';
import type { DeliveryOptions } from '@/lib/api/telegrams';
import { useFormat } from '@/lib/format/useFormat';

function getNextDate(date: string): string {
  const time = new Date(date);
  time.setUTCDate(time.getUTCDate() + 1);
  return time.toISOString().slice(0, 10);
}

type Props = {
  options: DeliveryOptions;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  error: string | undefined;
  onChange: (date: string) => void;
};

export function DeliveryDateChoice({
  options: { today, lastDate },
  value,
  error,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const { formatDate, formatWeekdayDate } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shortcuts = [
    { label: t('common.today'), date: today },
    { label: t('common.tomorrow'), date: getNextDate(today) },
  ];

  return (
    <>
      <Row role="radiogroup" gap="sm" align="stretch">
        {shortcuts.map(({ label, date }) => (
          <ChoiceTile
            key={date}
            label={label}
            detail={formatWeekdayDate(date)}
            isSelected={date === value}
            onPress={() => onChange(date)}
            style={styles.shortcut}
          />
        ))}
      </Row>
      <SelectField
        label={t('telegrams.composer.date')}
        icon="calendar-outline"
        valueLabel={value && formatWeekdayDate(value)}
        hint={t('telegrams.composer.dateHint', { lastDate: formatDate(lastDate) })}
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('telegrams.composer.date')}
        value={value < today ? today : value}
        minDate={today}
        maxDate={lastDate}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1 },
});
