import { getDayStart, getTaipeiDay } from '@palmtill/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/**
 * Picks a Taipei day (`yyyy-MM-dd`). iOS draws its own button. Android has only a dialog, so
 * `renderButton(openDialog)` draws the button there.
 */
function DayPicker({ label, day, maximumDay, language, isDark, onChange, renderButton }) {
  const options = {
    mode: 'date',
    timeZoneName: 'Asia/Taipei',
    value: getDayStart(day),
    maximumDate: getDayStart(maximumDay),
    onValueChange: (_event, date) => onChange(getTaipeiDay(date)),
  };

  if (Platform.OS === 'android') {
    return renderButton(() => DateTimePickerAndroid.open(options));
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      {...options}
    />
  );
}

/** Provides the platform's date picker. */
export function createDatePicker() {
  return { DayPicker };
}
