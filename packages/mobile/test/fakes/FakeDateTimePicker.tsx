import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/adapters/DateTimePicker';

/** Takes the value as text: "HH:mm" or "YYYY-MM-DD". */
export function FakeDateTimePicker({
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value}
      onChangeText={onChange}
    />
  );
}
