import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../DateTimePicker';
import {
  formatPickerValue,
  parsePickerValue,
  PICKER_TIMEZONE,
} from './pickerValue';

/**
 * Uses the imperative API: the library's component reopens the dialog, and
 * resets the selection, whenever a callback prop changes identity.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const handleCancel = useEffectEvent(() => onClose());
  const handleConfirm = useEffectEvent((date: Date) => {
    onChange(formatPickerValue(date, mode));
    onClose();
  });
  const getInitialDate = useEffectEvent(() => parsePickerValue(value, mode));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      timeZoneName: PICKER_TIMEZONE,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
