import { allForYear } from '@18f/us-federal-holidays';
import moment from 'moment-timezone';
import { DAY_MS } from '../time';
import { parseIsoDate } from './epochDay';

interface Holiday {
  name: string;
  /** Every US city suspends sweeping on it. Cities differ on the others. */
  isMajor: boolean;
}

/** By the library's official name. A holiday that is absent here is not major. */
const HOLIDAYS: Record<string, Holiday> = {
  "New Year's Day": { name: 'New Year’s Day', isMajor: true },
  'Memorial Day': { name: 'Memorial Day', isMajor: true },
  'Independence Day': { name: 'Independence Day', isMajor: true },
  'Labor Day': { name: 'Labor Day', isMajor: true },
  'Thanksgiving Day': { name: 'Thanksgiving', isMajor: true },
  'Christmas Day': { name: 'Christmas', isMajor: true },
  'Birthday of Martin Luther King, Jr.': {
    name: 'Martin Luther King Jr. Day',
    isMajor: false,
  },
  "Washington's Birthday": { name: 'Presidents’ Day', isMajor: false },
  'Juneteenth National Independence Day': {
    name: 'Juneteenth',
    isMajor: false,
  },
};

const ACTUAL_DATES = {
  shiftSaturdayHolidays: false,
  shiftSundayHolidays: false,
};

const US_TIMEZONES = new Set(moment.tz.zonesForCountry('US'));

const holidayCacheByYear = new Map<number, Map<number, Holiday>>();

/** Returns the US federal holiday on `epochDay`; always null outside US zones. */
export function findHoliday(
  epochDay: number,
  timezone: string
): Holiday | null {
  if (!US_TIMEZONES.has(timezone) && !timezone.startsWith('US/')) {
    return null;
  }
  const year = new Date(epochDay * DAY_MS).getUTCFullYear();
  let holidays = holidayCacheByYear.get(year);
  if (!holidays) {
    holidays = indexHolidaysByDay(year);
    holidayCacheByYear.set(year, holidays);
  }
  return holidays.get(epochDay) ?? null;
}

function indexHolidaysByDay(year: number): Map<number, Holiday> {
  const holidays = new Map<number, Holiday>();
  // The next year's New Year's Day can be observed on December 31.
  for (const observed of [...allForYear(year), ...allForYear(year + 1)]) {
    holidays.set(parseIsoDate(observed.dateString), {
      name: `${getHoliday(observed.name).name} (observed)`,
      isMajor: false,
    });
  }
  for (const actual of allForYear(year, ACTUAL_DATES)) {
    holidays.set(parseIsoDate(actual.dateString), getHoliday(actual.name));
  }
  return holidays;
}

function getHoliday(officialName: string): Holiday {
  return HOLIDAYS[officialName] ?? { name: officialName, isMajor: false };
}
