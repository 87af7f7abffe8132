import {
  formatClockTime,
  formatDayPhrase,
  formatInZone,
  type TimeContext,
} from '../format/formatTime';
import type { Location } from '../location';
import { findSuspensionHolidayName } from '../schedule/holidaySweeps';
import { SECOND_MS } from '../time';
import type { AlertSettings } from './alertSettings';
import type { AlertKind, PlannedAlert } from './scheduledAlert';

/** What the OS shows for an alert, and when. */
export interface AlertNotification {
  id: string;
  kind: AlertKind | 'test';
  title: string;
  body: string;
  fireAt: string;
  hasSound: boolean;
}

export const TEST_NOTIFICATION_ID = 'test';
const TEST_NOTIFICATION_DELAY_MS = 5 * SECOND_MS;

export function createAlertNotification(
  { id, kind, fireAt, occurrenceStart }: PlannedAlert,
  location: Location,
  settings: AlertSettings,
  deviceTimezone: string
): AlertNotification {
  const context: TimeContext = {
    now: new Date(fireAt),
    timezone: location.timezone,
    deviceTimezone,
  };
  const day = formatSweepDay(occurrenceStart, context);
  const clockTime = formatClockTime(occurrenceStart, context);
  const holidayName = findSuspensionHolidayName(location, occurrenceStart);

  const sentences = [
    `Street sweeping at ${location.nickname} starts ${day} at ${clockTime}.`,
  ];
  if (holidayName) {
    sentences.push(`It may be suspended for ${holidayName}.`);
  }
  if (kind === 'refresh') {
    sentences.push('Open CurbClock to keep your alerts coming.');
  }
  return {
    id,
    kind,
    title: `Move your car by ${clockTime}`,
    body: sentences.join(' '),
    fireAt,
    hasSound: settings.sound,
  };
}

export function createTestNotification(
  settings: AlertSettings,
  now: Date
): AlertNotification {
  return {
    id: TEST_NOTIFICATION_ID,
    kind: 'test',
    title: 'Your alerts are working',
    body: 'This is how CurbClock reminds you before a sweep.',
    fireAt: new Date(now.getTime() + TEST_NOTIFICATION_DELAY_MS).toISOString(),
    hasSound: settings.sound,
  };
}

/** Adds the weekday to "tomorrow": the text may first be read after midnight. */
function formatSweepDay(occurrenceStart: string, context: TimeContext): string {
  const day = formatDayPhrase(occurrenceStart, context);
  return day === 'tomorrow'
    ? `${day} (${formatInZone(occurrenceStart, context.timezone, 'dddd')})`
    : day;
}
