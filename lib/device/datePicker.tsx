import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { toLocalDate } from '@/lib/format/formatters';
import type { DatePicker, DatePickerProps } from '@/lib/services/AppServices';

/** Without an offset the time is local, as the native picker expects. Noon is safe from DST. */
function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function NativeDatePicker(props: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={toLocalNoon(props.value)}
      minimumDate={toLocalNoon(props.minDate)}
      maximumDate={toLocalNoon(props.maxDate)}
      locale={props.language}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onChange(toLocalDate(date.getTime()))}
      onDismiss={props.onDismiss}
    />
  );
}

export const datePicker: DatePicker = {
  isDialog: Platform.OS === 'android',
  View: NativeDatePicker,
};
