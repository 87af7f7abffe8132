import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/DateTimePicker';

export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        colorScheme,
        padding: 12,
        border: '1px solid #8888',
        borderRadius: 12,
        fontSize: 18,
      }}
    />
  );
}
