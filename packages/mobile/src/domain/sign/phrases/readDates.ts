import { MAX_SWEEP_DATE_COUNT } from '../../limits';
import {
  getValue,
  hasKind,
  type PrintedDate,
  type Token,
} from '../tokens/token';
import type { Match, PhraseMatch } from './phrase';
import {
  getDayOfMonth,
  readPrintedDate,
  readYear,
  resolveDate,
} from './printedDate';
import { isRangeEnd, readList, type ListItem } from './readList';
import { MAX_WEEK } from './readWeeks';

type ListedDate = PrintedDate & { weekday?: number };

/** Reads "APR 15", "4/15 & 4/16", "APR 15-17" or "APR 15 THRU FRI APR 17". */
export function readDates(
  tokens: Token[],
  startIndex: number,
  today: number
): PhraseMatch | null {
  const { value: items, nextIndex } = readList<ListedDate>(
    tokens,
    startIndex,
    (index, previous) =>
      previous
        ? readLaterDate(tokens, index, previous.value)
        : readPrintedDate(tokens, index)
  );
  if (items.length === 0) {
    return null;
  }
  const epochDays = resolveDates(items, today);
  if (!epochDays || isSeasonBoundary(tokens, startIndex, nextIndex)) {
    return {
      value: [{ kind: epochDays ? 'fragment' : 'invalidDate' }],
      nextIndex,
    };
  }
  const weekdays = items.flatMap(item => item.value.weekday ?? []);
  const isRange = items.some((_, index) => isRangeEnd(items, index));
  return {
    value: [{ kind: 'dates', epochDays, weekdays, isRange }],
    nextIndex,
    warningKind:
      !isRange && followsBoundaryWord(tokens, startIndex)
        ? 'unparsedText'
        : undefined,
  };
}

/** Reads what is left of the date in "WED APR", "WED 15TH" or "WED 4-15". */
export function readDamagedDate(
  tokens: Token[],
  index: number
): PhraseMatch | null {
  const [first, second, third] = tokens.slice(index, index + 3);
  if (!hasKind(tokens[index - 1], 'weekday')) {
    return null;
  }
  const lacksDay =
    hasKind(first, 'month') &&
    ![second, third].some(token => hasKind(token, 'dash', 'through'));
  const lacksMonth = (getValue(first, 'ordinal') ?? 0) > MAX_WEEK;
  if (lacksDay || lacksMonth) {
    return { value: [{ kind: 'invalidDate' }], nextIndex: index + 1 };
  }
  const isDashedDate =
    hasKind(second, 'dash') &&
    hasKind(third, 'number') &&
    hasKind(tokens[index + 3], 'timeRange');
  return [first, third].some(token => hasKind(token, 'number')) &&
    (second?.text === '/' || isDashedDate)
    ? { value: [{ kind: 'invalidDate' }], nextIndex: index + 3 }
    : null;
}

/** A date after the first may have its own weekday, or omit its month. */
function readLaterDate(
  tokens: Token[],
  index: number,
  previous: PrintedDate
): Match<ListedDate> | null {
  const weekday = getValue(tokens[index], 'weekday');
  if (weekday) {
    const hasSeparator = hasKind(tokens[index + 1], 'separator');
    const date = readPrintedDate(tokens, index + (hasSeparator ? 2 : 1));
    return date && { ...date, value: { ...date.value, weekday } };
  }
  const date = readPrintedDate(tokens, index);
  const day = getDayOfMonth(tokens[index]);
  if (date || !day) {
    return date;
  }
  const isConnected = hasKind(
    tokens[index - 1],
    'and',
    'separator',
    'dash',
    'through'
  );
  // In "APR 6, 9-11" the last two numbers are hours.
  const startsTimeRange =
    hasKind(tokens[index + 1], 'dash', 'through') &&
    hasKind(tokens[index + 2], 'number', 'time');
  return isConnected && !startsTimeRange && day > previous.day
    ? readYear(tokens, index + 1, { month: previous.month, day })
    : null;
}

/** Returns null when a date does not exist or a range is reversed or too long. */
function resolveDates(
  items: ListItem<PrintedDate>[],
  today: number
): number[] | null {
  // A year printed once applies to the whole list.
  const dateWithYear = items.find(item => item.value.year)?.value;
  const referenceDay =
    (dateWithYear && resolveDate(dateWithYear, today)) ?? today;
  const epochDays: number[] = [];
  for (const [index, item] of items.entries()) {
    const rangeStart = isRangeEnd(items, index) ? epochDays.at(-1) : undefined;
    const lastDay = resolveDate(item.value, rangeStart ?? referenceDay);
    if (lastDay === undefined) {
      return null;
    }
    const firstDay = rangeStart ?? lastDay;
    if (lastDay < firstDay || lastDay - firstDay >= MAX_SWEEP_DATE_COUNT) {
      return null;
    }
    for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
      epochDays.push(epochDay);
    }
  }
  return epochDays;
}

/** Detects "EFFECTIVE APR 1", "THRU NOV 30" and a range with one end misread. */
function isSeasonBoundary(
  tokens: Token[],
  startIndex: number,
  nextIndex: number
): boolean {
  const isMisreadEnd = (dashIndex: number, endIndex: number): boolean =>
    hasKind(tokens[dashIndex], 'dash', 'through') &&
    hasKind(tokens[endIndex], 'unknown', 'number', 'ordinal', 'month');
  return (
    hasKind(tokens[startIndex - 1], 'starting', 'through') ||
    isMisreadEnd(startIndex - 1, startIndex - 2) ||
    isMisreadEnd(nextIndex, nextIndex + 1)
  );
}

/** The date in "BEGINS TUESDAY APR 14" or "FROM APR 14" may start a weekly sweep. */
function followsBoundaryWord(tokens: Token[], dateIndex: number): boolean {
  let index = dateIndex - 1;
  while (
    tokens[index]?.text !== 'FROM' &&
    hasKind(tokens[index], 'weekday', 'separator', 'preposition', 'filler')
  ) {
    index--;
  }
  return (
    tokens[index]?.text === 'FROM' ||
    hasKind(tokens[index], 'starting', 'through')
  );
}
