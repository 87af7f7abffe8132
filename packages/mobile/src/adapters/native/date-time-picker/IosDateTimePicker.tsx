import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../../DateTimePicker';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIMEZONE,
} from './pickerValue';

export function IosDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={parsePickerValue(value, mode)}
      timeZoneName={PICKER_TIMEZONE}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(formatPickerValue(date, mode))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
