import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toDateText } from '@tallydoor/functions/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { useLook, useToday, useWords } from '../../hooks/common';
import { PickerBox, PickerSheet } from './PickerSheet';

// The pickers deal in Dates in the phone's zone. Noon, and a day on which no clocks change, keep
// that zone out of the result.
const MODES = {
  date: {
    icon: 'calendar',
    toDate: (text, today) => parseISO(`${text || today}T12:00`),
    toText: toDateText,
  },
  time: {
    icon: 'time',
    toDate: (text) => parseISO(`2024-01-15T${text || '09:00'}`),
    toText: (date) => lightFormat(date, 'HH:mm'),
  },
};

export function MomentInput({ mode, label, value, onChange, error }) {
  const { format, language } = useWords();
  const { dark, tones } = useLook();
  const { icon, toDate, toText } = MODES[mode];
  const shown = toDate(value, useToday());
  const box = {
    label,
    icon,
    error,
    text: mode === 'date' && value ? format.date(value, 'full') : value,
  };
  const picker = { mode, value: shown, onValueChange: (_, date) => onChange(toText(date)) };

  if (Platform.OS === 'android') {
    return (
      <PickerBox
        {...box}
        onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
      />
    );
  }
  return (
    <PickerSheet {...box} onDone={() => onChange(toText(shown))}>
      <DateTimePicker
        {...picker}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={tones.accent.ink}
        style={{ alignSelf: 'center' }}
      />
    </PickerSheet>
  );
}
