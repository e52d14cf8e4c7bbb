import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { datePicker } from '@/lib/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

function renderPicker(onChange = jest.fn()) {
  render(
    <datePicker.View
      value="2027-01-12"
      minDate="2027-01-11"
      maxDate="2027-03-12"
      language="tr"
      colorScheme="dark"
      accentColor="#0670B0"
      onChange={onChange}
      onDismiss={jest.fn()}
    />,
  );
  return screen.UNSAFE_getByType(DateTimePicker);
}

it('passes the dates in the phone’s time zone', () => {
  expect(renderPicker().props).toMatchObject({
    value: new Date(2027, 0, 12, 12),
    minimumDate: new Date(2027, 0, 11, 12),
    maximumDate: new Date(2027, 2, 12, 12),
  });
});

it.each([0, 23])('reports the local date of a choice at hour %i', (hour) => {
  const onChange = jest.fn();
  fireEvent(renderPicker(onChange), 'valueChange', {}, new Date(2027, 1, 14, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2027-02-14');
});
