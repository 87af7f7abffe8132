// Formats with moment, not Intl: Hermes can hold older zone data than the
// schedule calculation uses.

import moment from 'moment-timezone';
import { getEpochDay, getZone } from '../schedule/epochDay';

export interface TimeContext {
  now: Date;
  /** The zone in which times are shown: the location's. */
  timezone: string;
  deviceTimezone: string;
}

/** Drivers read "Tue 12 AM" as Tuesday night, so earlier hours count as "Tonight". */
export const NIGHT_END_HOUR = 6;
const EVENING_START_HOUR = 18;
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

// The no-break space keeps AM or PM on the same line as the digits.
const CLOCK_TIME_FORMAT = 'h:mm\u00a0A';

/** Formats "08:00" as "8:00 AM". */
export function formatTimeOfDay(timeOfDay: string): string {
  return moment.utc(timeOfDay, 'HH:mm').format(CLOCK_TIME_FORMAT);
}

/** Returns "8:00 AM", or "8:00 AM EDT" when the device is in another zone. */
export function formatClockTime(instant: string, context: TimeContext): string {
  const localTime = moment.tz(Date.parse(instant), context.timezone);
  const deviceTime = moment.tz(Date.parse(instant), context.deviceTimezone);
  const isSameZone = localTime.format('z Z') === deviceTime.format('z Z');
  return localTime.format(
    isSameZone ? CLOCK_TIME_FORMAT : `${CLOCK_TIME_FORMAT}\u00a0z`
  );
}

/** Formats `instant` in `timezone` with a moment format string. */
export function formatInZone(
  instant: string,
  timezone: string,
  format: string
): string {
  return moment.tz(Date.parse(instant), timezone).format(format);
}

/** Counts calendar days from `context.now`; negative in the past. */
export function countDaysUntil(instant: string, context: TimeContext): number {
  const zone = getZone(context.timezone);
  return (
    getEpochDay(Date.parse(instant), zone) -
    getEpochDay(context.now.getTime(), zone)
  );
}

/** Returns "Fri, May 15", with the year when the date is distant. */
export function formatDate(instant: string, context: TimeContext): string {
  const isDistant =
    Math.abs(countDaysUntil(instant, context)) > MAX_DAY_COUNT_WITHOUT_YEAR;
  const format = isDistant ? 'ddd, MMM\u00a0D, YYYY' : 'ddd, MMM\u00a0D';
  return formatInZone(instant, context.timezone, format);
}

/** Returns "Yesterday", "Today", "Tonight" or "Tomorrow", or null for other days. */
export function findRelativeDayName(
  instant: string,
  context: TimeContext
): string | null {
  const hour = moment.tz(Date.parse(instant), context.timezone).hour();
  switch (countDaysUntil(instant, context)) {
    case -1:
      return 'Yesterday';
    case 0:
      return hour >= EVENING_START_HOUR ? 'Tonight' : 'Today';
    case 1:
      return hour < NIGHT_END_HOUR ? 'Tonight' : 'Tomorrow';
    default:
      return null;
  }
}

/** Returns "Tomorrow, 8:00 AM" or "Fri, May 15, 6:00 AM". */
export function formatDayAndTime(
  instant: string,
  context: TimeContext
): string {
  const day =
    findRelativeDayName(instant, context) ?? formatDate(instant, context);
  return `${day}, ${formatClockTime(instant, context)}`;
}

/** Returns "tomorrow" or "Fri, May 15", for use inside a sentence. */
export function formatDayPhrase(instant: string, context: TimeContext): string {
  return (
    findRelativeDayName(instant, context)?.toLowerCase() ??
    formatDate(instant, context)
  );
}

/** Returns "tomorrow at 8:00 AM", for use inside a sentence. */
export function formatTimePhrase(
  instant: string,
  context: TimeContext
): string {
  return `${formatDayPhrase(instant, context)} at ${formatClockTime(instant, context)}`;
}
