import { formatCount } from '../format/formatList';
import {
  countDaysUntil,
  formatClockTime,
  formatInZone,
  type TimeContext,
} from '../format/formatTime';
import { MINUTE_MS } from '../time';
import type { PlannedAlert } from './scheduledAlert';

/** Returns the timeline's second line: "12 hours before the 8:00 AM sweep". */
export function describeAlert(
  alert: PlannedAlert,
  context: TimeContext
): string {
  switch (alert.reason) {
    case 'quietHours':
      return 'Moved for quiet hours';
    case 'evening':
      return `The evening before the ${formatClockTime(alert.occurrenceStart, context)} sweep`;
    case 'leadTime':
    case 'fallback':
      return `${describeLeadTime(alert)} before ${describeSweep(alert, context)}`;
  }
}

function describeLeadTime({ occurrenceStart, fireAt }: PlannedAlert): string {
  const minutes =
    (Date.parse(occurrenceStart) - Date.parse(fireAt)) / MINUTE_MS;
  return minutes % 60 === 0
    ? formatCount(minutes / 60, 'hour')
    : formatCount(minutes, 'minute');
}

/** Names the weekday unless the alert fires today or on the day of its sweep. */
function describeSweep(
  { occurrenceStart, fireAt }: PlannedAlert,
  context: TimeContext
): string {
  const daysUntilAlert = countDaysUntil(fireAt, context);
  const daysUntilSweep = countDaysUntil(occurrenceStart, context);
  return daysUntilAlert === 0 || daysUntilAlert === daysUntilSweep
    ? `the ${formatClockTime(occurrenceStart, context)} sweep`
    : `${formatInZone(occurrenceStart, context.timezone, 'dddd')}’s sweep`;
}
