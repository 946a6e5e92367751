import { formatLocalDate } from '@rambla/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { PickerBox } from '../components/ui/PickerBox.js';
import { useTheme } from '../theme/ThemeProvider.js';

// The pickers run in UTC, so that the phone's own time zone cannot shift a wall-clock value.
const CONVERTERS_BY_MODE = {
  date: {
    parseValue: (value) => new Date(`${value}T12:00Z`),
    formatValue: (date) => date.toISOString().slice(0, 10),
  },
  time: {
    parseValue: (value) => new Date(`2000-01-01T${value}Z`),
    formatValue: (date) => date.toISOString().slice(11, 16),
  },
};

/** The system's picker for a local date, "YYYY-MM-DD", or a clock time, "HH:mm", as `mode` says. */
export function DateTimeInput({ mode, label, value, onChange }) {
  const theme = useTheme();
  const { parseValue, formatValue } = CONVERTERS_BY_MODE[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    timeZoneName: 'UTC',
    onValueChange: (_event, date) => onChange(formatValue(date)),
  };

  if (Platform.OS === 'android') {
    const text = mode === 'date' ? formatLocalDate(value, 'ddd D MMM YYYY') : value;
    return (
      <PickerBox
        label={label}
        text={text}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      themeVariant={theme.name}
      accentColor={theme.colors.accentText}
      style={{ alignSelf: 'flex-start', height: theme.sizes.touchTarget }}
    />
  );
}
