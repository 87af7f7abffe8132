import { LAST_WEEK } from '../../sweepRule';
import { hasKind, type Token } from '../tokens/token';
import { ALL_WEEKDAYS } from '../vocabulary';
import type { PhraseMatch, PhraseValue } from './phrase';
import {
  expandList,
  isRangeEnd,
  readList,
  readValueList,
  sortUnique,
  type ListItem,
} from './readList';

const MONDAY = 1;
const FRIDAY = 5;
const MAX_WEEK = 5;

interface DayList extends Omit<PhraseMatch, 'value'> {
  weekdays: number[];
  hasHolidays: boolean;
}

/** Reads "MON THRU FRI", "EXCEPT SUN & HOLIDAYS" or "SUNDAYS EXCEPTED". */
export function readDays(tokens: Token[], index: number): PhraseMatch | null {
  const hasPrefix = hasKind(tokens[index], 'except', 'including');
  const list = readDayList(tokens, hasPrefix ? index + 1 : index);
  if (!list) {
    return null;
  }
  const { weekdays, hasHolidays, nextIndex } = list;
  if (hasPrefix) {
    return createQualifiedDays(list, hasKind(tokens[index], 'except'));
  }
  if (hasKind(tokens[nextIndex], 'excepted', 'included')) {
    return createQualifiedDays(
      { ...list, nextIndex: nextIndex + 1 },
      hasKind(tokens[nextIndex], 'excepted')
    );
  }
  if (weekdays.length === 0) {
    // The time in "HOLIDAYS 4 TO 6AM" must not join the sign's weekdays.
    const hasTime = hasKind(tokens[nextIndex], 'timeRange');
    return {
      value: [{ kind: 'fragment' }],
      nextIndex: hasTime ? nextIndex + 1 : nextIndex,
    };
  }
  return {
    value: [{ kind: 'days', weekdays, weeksOfMonth: [] }],
    nextIndex,
    warningKind: hasHolidays ? 'unparsedText' : list.warningKind,
  };
}

/** Reads "1ST & 3RD", with the weekdays that directly follow it. */
export function readWeeks(tokens: Token[], index: number): PhraseMatch | null {
  const startIndex = hasKind(tokens[index], 'week') ? index + 1 : index;
  const { value: items, nextIndex: listEndIndex } = readValueList(
    tokens,
    startIndex,
    'ordinal'
  );
  if (items.length === 0) {
    return null;
  }
  const nextIndex = hasKind(tokens[listEndIndex], 'week')
    ? listEndIndex + 1
    : listEndIndex;
  // "1ST & 15TH" are days of the month; "2ND TO LAST" counts from its end.
  const isUnsupported = items.some(
    ({ value }, itemIndex) =>
      value > MAX_WEEK ||
      (value === LAST_WEEK &&
        (isRangeEnd(items, itemIndex) || isRangeEnd(items, itemIndex + 1)))
  );
  if (isUnsupported) {
    return { value: [{ kind: 'unsupported' }], nextIndex };
  }

  const weeks = expandList(items, MAX_WEEK);
  const weeksOfMonth =
    weeks[0] === LAST_WEEK ? [...weeks.slice(1), LAST_WEEK] : weeks;
  // Some signs print "1ST-3RD" for the first and third weeks.
  const isAmbiguous =
    weeks.length > items.length &&
    items.some(item => item.connector === 'dash');
  const days = readDayList(tokens, nextIndex);
  const match: PhraseMatch =
    days && !days.hasHolidays
      ? {
          ...days,
          value: [{ kind: 'days', weekdays: days.weekdays, weeksOfMonth }],
        }
      : { value: [{ kind: 'weeks', weeksOfMonth }], nextIndex };
  return isAmbiguous ? { ...match, warningKind: 'ambiguousRange' } : match;
}

function createQualifiedDays(list: DayList, isExcluded: boolean): PhraseMatch {
  const value: PhraseValue[] = [];
  if (list.weekdays.length > 0) {
    // New York prints "INCLUDING SUNDAY" for every day.
    value.push(
      isExcluded
        ? { kind: 'exceptDays', weekdays: list.weekdays }
        : { kind: 'days', weekdays: [...ALL_WEEKDAYS], weeksOfMonth: [] }
    );
  }
  if (list.hasHolidays) {
    value.push({ kind: 'holidays', excludeHolidays: isExcluded });
  }
  return { ...list, value };
}

function readDayList(tokens: Token[], startIndex: number): DayList | null {
  const { value: items, nextIndex } = readList<Token>(
    tokens,
    startIndex,
    (index, previous) => {
      const token = tokens[index];
      return token &&
        hasKind(token, 'weekday', 'weekdaySet', 'holiday') &&
        (!previous || continuesDayList(tokens, index, previous.value))
        ? { value: token, nextIndex: index + 1 }
        : null;
    }
  );
  if (items.length === 0) {
    return null;
  }
  const namedDays = items.flatMap(({ value: token, connector }) =>
    token.kind === 'weekday' ? { value: token.value, connector } : []
  );
  // In "DAILY MON-FRI", the named days are the schedule.
  const setDays = items.flatMap(({ value: token }) =>
    token.kind === 'weekdaySet' &&
    (token.weekdays.length < 7 || namedDays.length < 2)
      ? token.weekdays
      : []
  );
  const isPartlyDashed = isPartlyDashedList(namedDays);
  const weekdays = isPartlyDashed
    ? namedDays.map(day => day.value)
    : expandList(namedDays, 7);
  return {
    weekdays: sortUnique([...weekdays, ...setDays]),
    hasHolidays: items.some(item => item.value.kind === 'holiday'),
    nextIndex,
    warningKind:
      isPartlyDashed || isRangeWithoutDash(namedDays)
        ? 'ambiguousRange'
        : undefined,
  };
}

/** Keeps TUESDAY out of the exception in "TUESDAY, HOLIDAYS EXCEPTED" and "EXCEPT HOLIDAYS, TUESDAY". */
function continuesDayList(
  tokens: Token[],
  index: number,
  previous: Token
): boolean {
  const pair = [previous, tokens[index]];
  return (
    !pair.some(token => hasKind(token, 'holiday')) ||
    hasKind(tokens[index - 1], 'and', 'dash')
  );
}

/** "TUE THU-SAT" is probably "TUE-THU-SAT" with one dash lost. */
function isPartlyDashedList(days: ListItem<number>[]): boolean {
  const laterDays = days.slice(1);
  return (
    laterDays.some(day => day.connector === 'dash') &&
    laterDays.some(day => day.connector === 'none') &&
    laterDays.every((day, index) => day.value - 2 === days[index]?.value)
  );
}

/** "MON FRI" may be "MON-FRI" with its dash lost. */
function isRangeWithoutDash([first, second]: ListItem<number>[]): boolean {
  return (
    first?.value === MONDAY &&
    second?.connector === 'none' &&
    second.value >= FRIDAY
  );
}
