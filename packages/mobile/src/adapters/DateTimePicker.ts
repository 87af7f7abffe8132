/** Open while mounted: inline on iOS, a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'time' | 'date';
  /** "HH:mm" in time mode, "YYYY-MM-DD" in date mode. */
  value: string;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: string) => void;
  /** The dialog closed: after `onChange` if confirmed, alone if canceled. */
  onClose: () => void;
}
