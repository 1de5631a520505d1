import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Pressable } from 'react-native';
import { createDatePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the native picker received. */
function openPicker(onChange) {
  const { DayPicker } = createDatePicker();
  const renderButton = (openDialog) => <Pressable role="button" onPress={openDialog} />;
  render(
    <DayPicker
      day="2027-01-02"
      maximumDay="2027-01-08"
      onChange={onChange}
      renderButton={renderButton}
    />,
  );
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.lastCall[0];
  }
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the native picker opens on the day in Taipei time', () => {
  expect(openPicker(jest.fn())).toMatchObject({
    timeZoneName: 'Asia/Taipei',
    value: new Date('2027-01-01T16:00:00Z'),
  });
});

test('a picked date is reported as its Taipei day', () => {
  const onChange = jest.fn();

  openPicker(onChange).onValueChange({}, new Date('2027-01-04T16:00:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
