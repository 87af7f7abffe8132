// ical-generator stays at version 8: later ones call `crypto.randomUUID`, which
// Hermes does not have.

import createCalendar, {
  ICalAlarmType,
  ICalEventTransparency,
} from 'ical-generator';
import moment from 'moment-timezone';
import { formatFullAddress } from '../format/formatAddress';
import { formatRule } from '../format/formatRule';
import type { Location } from '../location';
import { findSuspensionHolidayName } from '../schedule/holidaySweeps';
import { getOccurrencesUntil, type Occurrence } from '../schedule/occurrences';

const EXPORT_MONTH_COUNT = 12;

/**
 * Returns an iCalendar file with the next 12 months of sweeps and one alarm per
 * lead time, or null if there is no sweep in that period.
 */
export function buildCalendar(
  location: Location,
  leadMinutes: number[],
  now: Date
): string | null {
  const latestStart = moment
    .utc(now)
    .add(EXPORT_MONTH_COUNT, 'months')
    .toDate();
  const occurrences = getOccurrencesUntil(location, now, latestStart);
  if (occurrences.length === 0) {
    return null;
  }
  const ruleLines = location.rules.map(rule => formatRule(rule));
  return createCalendar({
    prodId: { company: 'CurbClock', product: 'CurbClock' },
    events: occurrences.map(occurrence => ({
      // Stable across exports, so a calendar updates the event instead of adding one.
      id: `${location.id}-${Date.parse(occurrence.start)}@curbclock`,
      stamp: now,
      start: new Date(occurrence.start),
      end: new Date(occurrence.end),
      summary: `Street sweeping: ${location.nickname}`,
      location: formatFullAddress(location),
      description: [
        ...ruleLines,
        ...listHolidayNotes(location, occurrence),
      ].join('\n'),
      transparency: ICalEventTransparency.TRANSPARENT,
      alarms: leadMinutes.map(minutes => ({
        type: ICalAlarmType.display,
        trigger: minutes * 60,
      })),
    })),
  }).toString();
}

function listHolidayNotes(location: Location, { start }: Occurrence): string[] {
  const holidayName = findSuspensionHolidayName(location, start);
  return holidayName ? [`May be suspended for ${holidayName}`] : [];
}
