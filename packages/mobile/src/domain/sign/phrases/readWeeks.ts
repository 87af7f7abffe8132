import { LAST_WEEK } from '../../sweepRule';
import { hasKind, type Token } from '../tokens/token';
import type { Match, PhraseMatch } from './phrase';
import { readDayList, type DayList } from './readDayList';
import { expandList, isRangeEnd, readValueList } from './readList';

export const MAX_WEEK = 5;

interface WeekList extends Match<number[]> {
  isSupported: boolean;
  warningKind: PhraseMatch['warningKind'];
}

/** Reads "1ST & 3RD", with the weekdays that directly follow it. */
export function readWeeks(tokens: Token[], index: number): PhraseMatch | null {
  const weeks = readWeekList(tokens, index);
  if (!weeks) {
    return null;
  }
  if (!weeks.isSupported) {
    return { value: [{ kind: 'unsupported' }], nextIndex: weeks.nextIndex };
  }
  const days = readDayList(tokens, weeks.nextIndex);
  return days && !days.hasHolidays
    ? combineLists(weeks, days)
    : { ...weeks, value: [{ kind: 'weeks', weeksOfMonth: weeks.value }] };
}

/** Reads "MON 1ST & 3RD", unless the weeks are those of a following weekday. */
export function readDaysWithWeeks(
  tokens: Token[],
  index: number
): PhraseMatch | null {
  const days = readDayList(tokens, index);
  const weeks = days && readWeekList(tokens, days.nextIndex);
  if (!days || days.hasHolidays || !weeks?.isSupported) {
    return null;
  }
  // In "EVERY MON, THU 2ND & 4TH WEEK", the weeks are not Monday's.
  if (
    hasKind(tokens[index - 1], 'every', 'weekly') &&
    days.weekdays.length > 1
  ) {
    return null;
  }
  const nextDays = readDayList(tokens, weeks.nextIndex);
  return nextDays && !readWeekList(tokens, nextDays.nextIndex)
    ? null
    : combineLists(weeks, days);
}

function combineLists(weeks: WeekList, days: DayList): PhraseMatch {
  return {
    value: [
      { kind: 'days', weekdays: days.weekdays, weeksOfMonth: weeks.value },
    ],
    nextIndex: Math.max(weeks.nextIndex, days.nextIndex),
    warningKind: weeks.warningKind ?? days.warningKind,
    // "2ND MONDAY / THURSDAYS" may be two rules.
    warnings: days.hasUnjoinedItems ? [{ kind: 'ambiguousGrouping' }] : [],
  };
}

function readWeekList(tokens: Token[], startIndex: number): WeekList | null {
  const skipWeekWord = (index: number): number =>
    hasKind(tokens[index], 'week') ? index + 1 : index;
  const { value: items, nextIndex } = readValueList(
    tokens,
    skipWeekWord(startIndex),
    'ordinal'
  );
  if (items.length === 0) {
    return null;
  }
  // "2ND TO LAST" and "SECOND LAST" count from the end of the month.
  const countsFromEnd = items.some(
    ({ value, connector }, index) =>
      value === LAST_WEEK &&
      ((index > 0 && connector !== 'and') || isRangeEnd(items, index + 1))
  );
  // "EVERY 2ND WEEK" is an interval, and "FIRST WEEKDAY" is a single day.
  const isInterval =
    items.length === 1 &&
    hasKind(tokens[startIndex - 1], 'every') &&
    hasKind(tokens[nextIndex], 'week');
  const countsDays = tokens[nextIndex]?.text === 'WEEKDAY';
  const weeks = expandList(items, MAX_WEEK);
  // Some signs print "1ST-3RD" for the first and third weeks.
  const isAmbiguous =
    weeks.length > items.length &&
    items.some(item => item.connector === 'dash');
  return {
    value: weeks[0] === LAST_WEEK ? [...weeks.slice(1), LAST_WEEK] : weeks,
    nextIndex: skipWeekWord(nextIndex),
    isSupported:
      !countsFromEnd &&
      !isInterval &&
      !countsDays &&
      items.every(item => item.value <= MAX_WEEK),
    warningKind: isAmbiguous ? 'ambiguousRange' : undefined,
  };
}
