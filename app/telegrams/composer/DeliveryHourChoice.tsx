import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceTile } from '@/components/form/ChoiceTile';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/Stack';
import type { DeliveryOptions } from '@/lib/api/telegrams';
import { useIsLargeText } from '@/theme';

import { formatHour, useTelegramTime } from '../useTelegramTime';

type HourChoice = number | 'asap';

export function listHourChoices(options: DeliveryOptions, deliverOn: string): HourChoice[] {
  return deliverOn === options.today ? ['asap', ...options.hoursToday] : options.hours;
}

type Props = {
  options: DeliveryOptions;
  deliverOn: string;
  value: HourChoice;
  error: string | undefined;
  onChange: (choice: HourChoice) => void;
};

export function DeliveryHourChoice({ options, deliverOn, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useTelegramTime();
  const hourStyle = useIsLargeText() ? styles.largeTextHour : styles.hour;
  const asapProps = {
    label: t('telegrams.composer.asap'),
    detail: t('telegrams.composer.asapTime', { time: formatTime(options.asapDeliverAt) }),
    style: styles.asap,
  };

  return (
    <Field
      label={t('telegrams.composer.hour')}
      hint={t('telegrams.composer.hourHint')}
      error={error}
    >
      <Row role="radiogroup" aria-label={t('telegrams.composer.hour')} wrap gap="sm">
        {listHourChoices(options, deliverOn).map((choice) => (
          <ChoiceTile
            key={choice}
            {...(choice === 'asap' ? asapProps : { label: formatHour(choice), style: hourStyle })}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  asap: { width: '100%' },
  // Four to a row, or three with large text.
  hour: { minWidth: '22.5%' },
  largeTextHour: { minWidth: '31%' },
});
