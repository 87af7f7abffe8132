// Converts between the app's wall-clock strings and the picker's Date values.

import moment from 'moment-timezone';
import type { DateTimePickerProps } from '../../DateTimePicker';

type PickerMode = DateTimePickerProps['mode'];

/** UTC has no daylight saving gaps, so every wall-clock time exists in it. */
export const PICKER_TIMEZONE = 'UTC';

const VALUE_FORMATS: Record<PickerMode, string> = {
  time: 'HH:mm',
  date: 'YYYY-MM-DD',
};

export function parsePickerValue(value: string, mode: PickerMode): Date {
  return moment.utc(value, VALUE_FORMATS[mode]).toDate();
}

export function formatPickerValue(date: Date, mode: PickerMode): string {
  return moment.utc(date).format(VALUE_FORMATS[mode]);
}
