import moment from 'moment-timezone';
import { v4 as generateUuid } from 'uuid';
import type { Location } from '../src/domain/location';
import type { SweepRule } from '../src/domain/sweepRule';

const DEFAULT_TIMEZONE = 'America/Los_Angeles';
const LOCAL_TIME_FORMAT = 'YYYY-MM-DD HH:mm';

/** Parses a wall-clock time such as "2026-05-13 12:00". */
export function parseLocalTime(
  text: string,
  timezone = DEFAULT_TIMEZONE
): Date {
  return moment.tz(text, timezone).toDate();
}

export function formatLocalTime(
  instant: Date | string,
  timezone = DEFAULT_TIMEZONE
): string {
  return moment(instant).tz(timezone).format(LOCAL_TIME_FORMAT);
}

/** Builds "2nd & 4th Thu, 8:00–10:00 AM" unless overridden. */
export function buildRule(overrides: Partial<SweepRule> = {}): SweepRule {
  return {
    id: generateUuid(),
    weekdays: [4],
    weeksOfMonth: [2, 4],
    startTime: '08:00',
    endTime: '10:00',
    months: [],
    side: 'unknown',
    excludeHolidays: false,
    sweepDates: [],
    ...overrides,
  };
}

/** Builds a parked location in San Francisco with one `buildRule()`. */
export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: generateUuid(),
    nickname: 'Home',
    street: 'Valencia St',
    houseRange: '800–898',
    city: 'San Francisco',
    postcode: '94110',
    countryCode: 'US',
    addressStatus: 'resolved',
    lat: 37.7593,
    lon: -122.4215,
    timezone: DEFAULT_TIMEZONE,
    photoLocalUri: null,
    photoRemoteKey: null,
    rawText: '',
    rules: [buildRule()],
    parkedHere: true,
    movedForOccurrence: null,
    muted: false,
    createdAt: '2026-05-01T00:00:00.000Z',
    updatedAt: '2026-05-01T00:00:00.000Z',
    deletedAt: null,
    ...overrides,
  };
}
