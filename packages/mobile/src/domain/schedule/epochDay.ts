// An epoch day is a calendar date counted in days since 1970-01-01. It has no
// time zone, so stepping through dates is unaffected by daylight saving.

import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from '../time';

export type Zone = moment.MomentZone;

export function getZone(timezone: string): Zone {
  const zone = moment.tz.zone(timezone);
  if (!zone) {
    throw new RangeError(`timezone "${timezone}" is not a known IANA zone`);
  }
  return zone;
}

/** Returns the date that `zone`'s clocks show at `instantMs`. */
export function getEpochDay(instantMs: number, zone: Zone): number {
  const wallClockMs = instantMs - zone.utcOffset(instantMs) * MINUTE_MS;
  return Math.floor(wallClockMs / DAY_MS);
}

/**
 * Returns the instant at which `zone`'s clocks show `minuteOfDay` on `epochDay`.
 * A repeated time resolves to its first instant; a skipped time moves forward.
 */
export function getInstantMs(
  epochDay: number,
  minuteOfDay: number,
  zone: Zone
): number {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  // `parse` scans every transition and `utcOffset` is a binary search, so
  // `parse` is reserved for the days around a transition.
  const offsetBefore = zone.utcOffset(wallClockMs - DAY_MS);
  const offsetAfter = zone.utcOffset(wallClockMs + DAY_MS);
  const offsetMinutes =
    offsetBefore === offsetAfter ? offsetBefore : zone.parse(wallClockMs);
  return wallClockMs + offsetMinutes * MINUTE_MS;
}

/** Returns the ISO weekday, where 1 is Monday. Epoch day 0 was a Thursday. */
export function getWeekday(epochDay: number): number {
  return ((epochDay + 3) % 7) + 1;
}

/** Converts "YYYY-MM-DD" to an epoch day. */
export function parseIsoDate(isoDate: string): number {
  return Date.parse(isoDate) / DAY_MS;
}

/** Converts an epoch day to "YYYY-MM-DD". */
export function formatIsoDate(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}
