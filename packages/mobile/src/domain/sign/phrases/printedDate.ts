import { DAY_MS } from '../../time';
import {
  getValue,
  hasKind,
  type PrintedDate,
  type Token,
} from '../tokens/token';
import type { Match } from './phrase';
import { readConnector } from './readList';

export const MAX_DAY_OF_MONTH = 31;
/** Wide enough to reach a February 29. Later years come first and win ties. */
const YEAR_OFFSETS = [2, 1, 0, -1, -2];

/** Reads "APR 15", "APRIL 15TH, 2026", "15 APR" or "4/15". */
export function readPrintedDate(
  tokens: Token[],
  index: number
): Match<PrintedDate> | null {
  const token = tokens[index];
  if (token?.kind === 'date') {
    return { value: token.date, nextIndex: index + 1 };
  }
  const isMonthFirst = hasKind(token, 'month');
  const month = getValue(tokens[isMonthFirst ? index : index + 1], 'month');
  const day = getDayOfMonth(tokens[isMonthFirst ? index + 1 : index]);
  if (!month || !day || (!isMonthFirst && startsOtherDate(tokens, index + 1))) {
    return null;
  }
  return readYear(tokens, index + 2, { month, day });
}

/** Adds the year at `index` to `date`, if one is printed. */
export function readYear(
  tokens: Token[],
  index: number,
  date: PrintedDate
): Match<PrintedDate> {
  const yearIndex = hasKind(tokens[index], 'separator') ? index + 1 : index;
  const year = getValue(tokens[yearIndex], 'number') ?? 0;
  return year >= 2000 && year < 2100
    ? { value: { ...date, year }, nextIndex: yearIndex + 1 }
    : { value: date, nextIndex: index };
}

export function getDayOfMonth(token: Token | undefined): number | undefined {
  const day = getValue(token, 'number', 'ordinal') ?? 0;
  return day >= 1 && day <= MAX_DAY_OF_MONTH ? day : undefined;
}

/**
 * Returns the epoch day of `date`, or undefined if no such date exists. Without
 * a year, it is the one nearest to the epoch day `referenceDay`.
 */
export function resolveDate(
  { year, month, day }: PrintedDate,
  referenceDay: number
): number | undefined {
  const referenceYear = new Date(referenceDay * DAY_MS).getUTCFullYear();
  const years = year
    ? [year]
    : YEAR_OFFSETS.map(offset => referenceYear + offset);
  return years
    .map(candidateYear => new Date(Date.UTC(candidateYear, month - 1, day)))
    .filter(date => date.getUTCDate() === day)
    .map(date => date.getTime() / DAY_MS)
    .sort((a, b) => Math.abs(a - referenceDay) - Math.abs(b - referenceDay))[0];
}

/** Counts the days from `start` forward to `end` in a common year. */
export function countDaysBetween(start: PrintedDate, end: PrintedDate): number {
  const getDayNumber = ({ month, day }: PrintedDate): number =>
    Date.UTC(1970, month - 1, day) / DAY_MS;
  return (getDayNumber(end) - getDayNumber(start) + 365) % 365;
}

/** Returns the last day of `month` in a common year. */
export function getLastDayOfMonth(month: number): number {
  return new Date(Date.UTC(1970, month, 0)).getUTCDate();
}

/** The month in "2ND APR-NOV" or "ZONE 5 APR 15" belongs to what follows it. */
function startsOtherDate(tokens: Token[], monthIndex: number): boolean {
  const connector = readConnector(tokens, monthIndex + 1, false);
  return (
    hasKind(tokens[monthIndex + 1], 'number', 'ordinal') ||
    hasKind(tokens[connector.nextIndex], 'month')
  );
}
